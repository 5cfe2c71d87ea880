{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_details, render_paragraph, render_quotation %}

{% block preview %}{{ quotation.number }}, {{ quotation.total }}{% endblock %}
{% block heading %}Quotation {{ decision.type }}{% endblock %}

{% block content %}
{% call render_paragraph() %}
{{ decision.signer_name or quotation.customer_name }} has {{ decision.type }} quotation <span style="white-space:nowrap;">{{ quotation.number }}</span>{{ ", and gave this reason:" if decision.note else "." }}
{% endcall %}
{% if decision.note %}{{ render_quotation(decision.note) }}{% endif %}
{{ render_details([
  ("Customer", quotation.customer_name),
  ("E-mail", quotation.customer_email),
  ("Total", quotation.total),
]) }}
{% if not is_owner %}
{% call render_paragraph() %}
You get this notice because {{ quotation.salesperson_name }}, who sent the quotation, is no longer active.
{% endcall %}
{% endif %}
{% endblock %}

{% block footer %}Reply to this e-mail to reach {{ quotation.customer_name }}.{% endblock %}
