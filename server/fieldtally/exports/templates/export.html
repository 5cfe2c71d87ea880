{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_details, render_paragraph %}

{% block preview %}{{ row_label }}, attached as a CSV file.{% endblock %}
{% block heading %}Your {{ title }} export{% endblock %}

{% block content %}
{% call render_paragraph() %}The attached CSV file has <strong>{{ row_label }}</strong> and opens in any spreadsheet app.{% if is_zipped %} It is zipped because of its size.{% endif %}{% endcall %}
{{ render_details(details) }}
{% endblock %}

{% block footer %}You asked for this export in the app.{% endblock %}
