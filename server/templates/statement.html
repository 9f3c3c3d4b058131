{% extends "page.html" %}
{% block title %}Extrato{% endblock %}

{% block style %}
@page { size: A4; margin: 14mm 0; }
body { max-width: 210mm; margin: 0 auto; padding: 0 14mm; font-size: 12px; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
@media screen { body { padding: 14mm; } }
header { display: flex; align-items: center; justify-content: space-between; text-align: right; }
h1 { font-size: 22px; }
dl { display: flex; gap: 8px; margin: 20px 0; }
dt, th { font-size: 10px; font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; }
.holder { gap: 28px; padding-top: 16px; border-top: 1.5px solid var(--border); }
.holder div { flex: none; }
.holder div:first-child { flex: 1; }
.holder dd { font-size: 13px; font-weight: 600; }
.totals div { flex: 1 1 auto; padding: 12px 14px; border-radius: 12px; background: var(--background); }
.totals dd { margin-top: 4px; font-size: 17px; white-space: nowrap; }
.totals .closing { color: var(--surface); background: var(--text); }
.totals .closing dt { color: var(--text-on-inverse-secondary); }
table { width: 100%; margin-bottom: 16px; border-collapse: collapse; }
th { color: var(--text-secondary); text-align: left; border-bottom: 1.5px solid var(--text); }
th, td { padding: 6px 8px; vertical-align: top; }
td { border-bottom: 1px solid var(--border); }
td:first-child { width: 1%; white-space: nowrap; }
tr { break-inside: avoid; }
.balance { font-weight: 700; background: var(--background); }
.money { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.credit { color: var(--success); }
{% endblock %}

{% block header %}
<div>
  <h1>Extrato da conta</h1>
  <p class="secondary">{{ statement.start_date.strftime("%d/%m/%Y") }} a {{ statement.end_date.strftime("%d/%m/%Y") }}</p>
</div>
{% endblock %}

{% block content %}
<dl class="holder">
  <div><dt>Titular</dt><dd>{{ statement.holder.name }}</dd></div>
  <div><dt>CPF</dt><dd>{{ statement.holder.cpf.format_masked() }}</dd></div>
  <div><dt>Agência</dt><dd>{{ crate::domain::account::BRANCH }}</dd></div>
  <div><dt>Conta</dt><dd>{{ statement.holder.account_number }}</dd></div>
</dl>

<dl class="totals">
  <div><dt>Saldo inicial</dt><dd class="figure">{{ statement.opening_balance.format_brl() }}</dd></div>
  <div><dt>Entradas</dt><dd class="figure credit">+{{ statement.sum_credits().format_brl() }}</dd></div>
  <div><dt>Saídas</dt><dd class="figure">{{ statement.sum_debits().format_brl() }}</dd></div>
  <div class="closing"><dt>Saldo final</dt><dd class="figure">{{ statement.get_closing_balance().format_brl() }}</dd></div>
</dl>

<table>
  <thead>
    <tr><th>Data</th><th>Movimentação</th><th class="money">Valor</th><th class="money">Saldo</th></tr>
  </thead>
  <tbody>
    <tr class="balance">
      <td>{{ statement.start_date.strftime("%d/%m/%Y") }}</td>
      <td colspan="2">Saldo inicial</td>
      <td class="money">{{ statement.opening_balance.format_brl() }}</td>
    </tr>
    {%- for entry in statement.entries %}
    {%- let posted_at = entry.get_local_time() %}
    <tr>
      <td>{{ posted_at.strftime("%d/%m/%Y") }}<p class="secondary">{{ posted_at.strftime("%H:%M") }}</p></td>
      <td>
        <strong>{{ entry.counterparty_name }}</strong>
        <p class="secondary">{{ entry.build_label() }}{% if !entry.description.is_empty() %} · {{ entry.description }}{% endif %}</p>
      </td>
      {%- if entry.is_credit() %}
      <td class="money credit"><strong>+{{ entry.amount.format_brl() }}</strong></td>
      {%- else %}
      <td class="money"><strong>{{ entry.amount.format_brl() }}</strong></td>
      {%- endif %}
      <td class="money secondary">{{ entry.balance_after.format_brl() }}</td>
    </tr>
    {%- else %}
    <tr><td></td><td class="secondary" colspan="3">Nenhuma movimentação neste período.</td></tr>
    {%- endfor %}
    <tr class="balance">
      <td>{{ statement.end_date.strftime("%d/%m/%Y") }}</td>
      <td colspan="2">Saldo final</td>
      <td class="money">{{ statement.get_closing_balance().format_brl() }}</td>
    </tr>
  </tbody>
</table>

<p class="secondary">
  Emitido em {{ statement.issued_at.strftime("%d/%m/%Y às %H:%M") }}. Horários de Brasília. Atendimento: {{ support_phone }}.
</p>
{% endblock %}
