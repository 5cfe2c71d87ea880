{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_button, render_details, render_paragraph, render_quotation %}

{% block preview %}{{ quotation.total }}, valid until {{ quotation.valid_until }}. The PDF is attached.{% endblock %}
{% block heading %}Your quotation{% endblock %}

{% block content %}
{% call render_paragraph() %}Hello {{ quotation.customer_name }},{% endcall %}
{% call render_paragraph() %}
{{ quotation.salesperson_name }} has prepared a quotation for you. You will find it attached as a PDF.
{% endcall %}
{% if message %}{{ render_quotation(message) }}{% endif %}
{{ render_details([
  ("Quotation", quotation.number),
  ("Total", quotation.total),
  ("Valid until", quotation.valid_until),
]) }}
{{ render_button("Review and respond" if is_open else "View quotation", url) }}
{% endblock %}

{% block footer %}Questions? Reply to this e-mail to reach {{ quotation.salesperson_name }}. The link is private: anyone who has it can respond for you.{% endblock %}
