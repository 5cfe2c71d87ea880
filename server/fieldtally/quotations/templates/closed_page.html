{% extends "pages/templates/layout.html" %}

{% set heading = "This quotation has been withdrawn" if number else "This link doesn't work" %}

{% block title %}{{ heading }}{% endblock %}
{% block heading %}{{ heading }}{% endblock %}

{% block content %}
{% if number %}
<p>Quotation {{ number }} no longer applies. {{ contact.name if contact else "Your contact" }} can send you a new one.</p>
{% else %}
<p>It has been replaced, or part of the address is missing. Ask your contact to send the quotation again.</p>
{% endif %}
{% if contact %}<a class="button" href="mailto:{{ contact.email | urlencode }}">Ask for a new quotation</a>{% endif %}
{% endblock %}
