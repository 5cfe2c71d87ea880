{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_button, render_code, render_paragraph, render_steps %}

{% block preview %}Your invite code is inside. It works for {{ valid_days }} days.{% endblock %}
{% block heading %}Join your team on Fieldtally{% endblock %}

{% block content %}
{% call render_paragraph() %}Hi {{ user.name }},{% endcall %}
{% call render_paragraph() %}
{{ manager.name }} has invited you to Fieldtally, where your team logs its customer visits, sends quotations and shares documents.
{% endcall %}
{{ render_code("Your invite code", code, "Works once, for " ~ valid_days ~ " days") }}
{{ render_steps([
  "Install Fieldtally on your phone and open it.",
  "On the sign-in screen, tap “Use your invite code”.",
  "Enter " ~ user.email ~ " and the code, then pick a password.",
]) }}
{% if install_url %}{{ render_button("Get the app", install_url) }}{% endif %}
{% endblock %}

{% block footer %}Questions? Reply to this e-mail to reach {{ manager.name }}.{% endblock %}
