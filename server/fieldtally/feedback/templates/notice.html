{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_button, render_details, render_paragraph, render_quotation %}

{% block preview %}{{ feedback.description | truncate(140) }}{% endblock %}
{% block heading %}{{ kind_label }} about {{ feedback.product_name }}{% endblock %}

{% block content %}
{% call render_paragraph() %}Hi {{ stakeholder.name }},{% endcall %}
{% call render_paragraph() %}{{ owner.name }} passed on this {{ kind_label | lower }} from <strong>{{ feedback.customer_name }}</strong>:{% endcall %}
{{ render_quotation(feedback.description) }}
{{ render_details(details) }}
{% if link %}
{{ render_button("Open the attachment", link.url) }}
<p class="secondary" style="margin:-8px 0 20px;font-size:13px;line-height:18px;text-align:center;color:#4B5563;">{{ link.file_name }} ({{ link.size }})<br>The link expires on {{ link.expiry }}.</p>
{% endif %}
{% endblock %}

{% block footer %}Reply to this e-mail to reach {{ owner.name }}. You receive it as a stakeholder of {{ feedback.product_name }}.{% endblock %}
