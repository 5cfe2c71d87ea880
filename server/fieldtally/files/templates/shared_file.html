{% extends "pages/templates/layout.html" %}

{% block title %}{{ share.title }}{% endblock %}
{% block heading %}{{ sender.name }} shared a file with you{% endblock %}

{% block style %}
.preview { display: flex; align-items: center; justify-content: center; height: clamp(140px, 24vh, 240px); padding: 16px; border-radius: 14px; background: var(--brand-tint); }
.preview img, .preview span { max-width: 100%; max-height: 100%; border-radius: 8px; box-shadow: 0 2px 10px rgb(17 24 39 / 16%); }
.preview span { padding: 36px 20px; background: var(--card); color: var(--brand-text); font-size: 1.25rem; font-weight: 600; }
{% endblock %}

{# The URLs are relative, so they work when PUBLIC_URL has a path. #}
{% block content %}
<div class="preview" aria-hidden="true">
  {% if file.has_thumbnail %}
  <img src="{{ token }}/thumbnail" alt="">
  {% else %}
  <span>{{ type_label }}</span>
  {% endif %}
</div>
<div>
  <h2 dir="auto">{{ share.title }}</h2>
  <p class="caption">{{ description }}</p>
</div>
{% if share.message %}<p class="panel" dir="auto">{{ share.message }}</p>{% endif %}
<div class="actions">
  {% if is_previewable %}<a class="button" href="{{ token }}/file?inline=true">Open</a>{% endif %}
  <a class="button{{ ' secondary' if is_previewable }}" href="{{ token }}/file">Download</a>
</div>
{% endblock %}

{% block footer %}
<p>This link works until {{ expiry }}.</p>
{% if sender.active %}
<p>Questions? <a href="mailto:{{ sender.email | urlencode }}">E-mail {{ sender.name }}</a></p>
{% endif %}
{% endblock %}
