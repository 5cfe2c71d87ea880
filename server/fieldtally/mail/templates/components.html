{% macro render_paragraph() %}
<p style="margin:0 0 16px;">{{ caller() }}</p>
{% endmacro %}

{# Text that a user typed, with its line breaks. #}
{% macro render_quotation(text) %}
<p class="panel" dir="auto" style="margin:0 0 20px;padding:16px 20px;border-radius:12px;background:#F4F5F7;">
  {% for line in text.splitlines() %}{{ line }}{% if not loop.last %}<br>{% endif %}{% endfor %}
</p>
{% endmacro %}

{% macro render_code(label, code, caption) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:8px 0 24px;">
  <tr><td align="center" class="panel" style="padding:20px 12px;border-radius:16px;background:#ECFDF5;">
    <div class="secondary" style="font-size:12px;line-height:16px;font-weight:600;letter-spacing:1px;text-transform:uppercase;color:#4B5563;">{{ label }}</div>
    <div class="code accent" style="padding:6px 0;font-size:36px;line-height:44px;font-weight:700;letter-spacing:6px;color:#047857;">{{ code }}</div>
    <div class="secondary" style="font-size:13px;line-height:18px;color:#4B5563;">{{ caption }}</div>
  </td></tr>
</table>
{% endmacro %}

{% macro render_button(label, url) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:8px 0 20px;">
  <tr><td align="center" style="border-radius:26px;background:#10B981;">
    <a href="{{ url }}" style="display:block;padding:14px 24px;font-size:16px;line-height:24px;font-weight:600;color:#0A0E1A;text-decoration:none;">{{ label }}</a>
  </td></tr>
</table>
{% endmacro %}

{% macro render_steps(steps) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 8px;table-layout:fixed;">
  {% for step in steps %}
  <tr>
    <td width="40" valign="top" style="padding-bottom:12px;">
      <div class="panel accent" style="width:28px;border-radius:14px;background:#ECFDF5;font-size:14px;line-height:28px;font-weight:700;text-align:center;color:#047857;">{{ loop.index }}</div>
    </td>
    <td valign="top" class="primary" style="padding:2px 0 12px;font-size:16px;line-height:24px;color:#111827;">{{ step }}</td>
  </tr>
  {% endfor %}
</table>
{% endmacro %}

{# `rows` is a sequence of (label, value) pairs. #}
{% macro render_details(rows) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 20px;table-layout:fixed;font-size:14px;line-height:20px;">
  {% for label, value in rows %}
  <tr>
    <td width="32%" valign="top" class="divider secondary" style="padding:12px 8px 12px 0;border-bottom:1px solid #E5E7EB;color:#4B5563;">{{ label }}</td>
    <td align="right" valign="top" class="divider primary" style="padding:12px 0;border-bottom:1px solid #E5E7EB;font-weight:600;color:#111827;">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
{% endmacro %}
