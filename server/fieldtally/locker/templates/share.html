{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_button, render_details, render_paragraph, render_quotation %}

{% block preview %}{{ description }}. Available until {{ expiry }}.{% endblock %}
{% block heading %}{{ share.title }}{% endblock %}

{% block content %}
{% call render_paragraph() %}{{ sender.name }} has shared a file with you.{% endcall %}
{% if share.message %}{{ render_quotation(share.message) }}{% endif %}
{{ render_button("View file", url) }}
{{ render_details([("File", description), ("Link expires", expiry)]) }}
{% endblock %}

{% block footer %}Questions? Reply to this e-mail to reach {{ sender.name }}.{% endblock %}
