{% extends "pages/templates/layout.html" %}

{% set heading, explanation = {
  "expired": ("This link has expired", "Links to shared files work for a limited time."),
  "revoked": ("This link has been withdrawn", "It no longer gives access."),
  "deleted": ("This file has been deleted", "It may have been replaced by a newer version."),
  "unknown": ("This link doesn't work", "It has expired, or part of the address is missing."),
}[reason] %}

{% block title %}{{ heading }}{% endblock %}
{% block heading %}{{ heading }}{% endblock %}

{% block content %}
{% if sender and sender.active %}
<p>{{ explanation }} {{ sender.name }} can help if you still need the file.</p>
<a class="button" href="mailto:{{ sender.email | urlencode }}">E-mail {{ sender.name }}</a>
{% else %}
<p>{{ explanation }} If you still need the file, ask your contact for a new link.</p>
{% endif %}
{% endblock %}
