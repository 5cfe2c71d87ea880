{% extends "pages/templates/layout.html" %}

{% block title %}Quotation {{ quotation.number }}{% endblock %}
{% block heading %}Quotation <span class="number">{{ quotation.number }}</span>{% endblock %}
{% block style %}{% include "quotations/templates/page.css" %}{% endblock %}

{# The URLs are relative, so they work when PUBLIC_URL has a path. #}
{% block content %}
{% if not is_open %}
<div class="notice {{ outcome }}" role="status">
  {% if outcome == "accepted" %}
  <h2>Accepted{% if signer_name %} by <bdi>{{ signer_name }}</bdi>{% endif %}</h2>
  <p>Thank you. {{ quotation.seller_name }} has your answer.</p>
  {% elif outcome == "declined" %}
  <h2>Declined</h2>
  <p>Thank you for letting us know. If you change your mind, get in touch.</p>
  {% else %}
  <h2>This quotation has expired</h2>
  <p>It was valid until {{ quotation.valid_until }}. Get in touch for a new one.</p>
  {% endif %}
</div>
{% endif %}

{% if logo %}<img class="logo" src="data:image/png;base64,{{ logo }}" alt="{{ quotation.seller_name }}">{% endif %}
<div>
  <p class="caption">Prepared for <bdi>{{ quotation.customer_name }}</bdi></p>
  <p class="total">{{ quotation.total }}</p>
  <p class="caption">Valid until {{ quotation.valid_until }}</p>
</div>
<div class="actions">
  <a class="button secondary" href="{{ token }}/pdf">Download PDF</a>
  {% if is_open %}<a class="button" href="#answer">Respond</a>{% endif %}
</div>

<ul class="items">
  {% for item in quotation.items %}
  <li class="row">
    <div>
      <p dir="auto">{{ item.title }}</p>
      {% if item.details %}<p class="caption multiline" dir="auto">{{ item.details }}</p>{% endif %}
      <p class="caption">{{ item.quantity }} × {{ item.unit_price }}{% if item.discount %} <span class="badge">{{ item.discount }} off</span>{% endif %}</p>
    </div>
    <strong>{{ item.amount }}</strong>
  </li>
  {% endfor %}
</ul>
<dl class="totals">
  <div class="row caption"><dt>Subtotal</dt><dd>{{ quotation.subtotal }}</dd></div>
  {% if quotation.tax_rate %}
  <div class="row caption"><dt>Tax {{ quotation.tax_rate }}</dt><dd>{{ quotation.tax_amount }}</dd></div>
  {% endif %}
  <div class="row grand-total"><dt>Total ({{ quotation.currency }})</dt><dd>{{ quotation.total }}</dd></div>
</dl>

{% for label, text in [("Notes", quotation.notes), ("Terms", quotation.terms)] if text %}
<section>
  <h2>{{ label }}</h2>
  <p class="caption multiline" dir="auto">{{ text }}</p>
</section>
{% endfor %}

{% if is_open %}
<form id="answer" method="post">
  <h2>Your answer</h2>
  <label for="name">Your name</label>
  <input id="name" name="name" value="{{ form.name }}" autocomplete="name" maxlength="120" required
    {%- if form.decision == "accept" %} aria-invalid="true" aria-describedby="name-error" autofocus{% endif %}>
  {% if form.decision == "accept" %}<p id="name-error" class="error">Enter your name, in at most 120 characters.</p>{% endif %}
  <button class="button" name="decision" value="accept">Accept quotation</button>
</form>
<details{{ " open" if form.decision == "decline" }}>
  <summary>Decline instead</summary>
  <form method="post">
    <label for="reason">Reason (optional)</label>
    <textarea id="reason" name="reason" rows="3" maxlength="{{ max_reason_length }}"
      {%- if form.decision == "decline" %} aria-invalid="true" aria-describedby="reason-error" autofocus{% endif %}>{{ form.reason }}</textarea>
    {% if form.decision == "decline" %}<p id="reason-error" class="error">Use at most {{ max_reason_length }} characters.</p>{% endif %}
    <button class="button secondary" name="decision" value="decline">Decline quotation</button>
  </form>
</details>
{% endif %}
{% endblock %}

{% block footer %}
{% if contact %}
<p>Questions? <a href="mailto:{{ contact.email | urlencode }}">E-mail {{ contact.name }}</a></p>
{% endif %}
{% endblock %}
