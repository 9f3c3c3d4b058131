{% extends "page.html" %}
{% block title %}Conferência de comprovante{% endblock %}
{% block style %}{% include "receipt.css" %}{% endblock %}

{% macro party_row(label, party) %}
<div>
  <dt>{{ label }}</dt>
  <dd>{{ party.name }}</dd>
  {% if !party.institution.is_empty() %}<dd class="detail secondary">{{ party.institution }}</dd>{% endif %}
</div>
{% endmacro %}

{% block content %}
<section class="status">
  {% match receipt.transaction.status %}
  {% when TransactionStatus::Completed %}
  <svg class="success" viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5"/></svg>
  <h1>Pagamento concluído</h1>
  <p class="secondary">Confira se o valor, a data e os nomes são os mesmos do comprovante.</p>
  {% when TransactionStatus::Pending %}
  <svg class="warning" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/></svg>
  <h1>Ainda processando</h1>
  <p class="secondary">Este pagamento não foi confirmado. Abra esta página de novo em instantes.</p>
  {% when TransactionStatus::Failed %}
  <svg class="danger" viewBox="0 0 24 24" aria-hidden="true"><path d="M18 6 6 18M6 6l12 12"/></svg>
  <h1>Pagamento não realizado</h1>
  <p class="secondary">O valor não chegou ao destino e voltou para quem pagou.</p>
  {% when TransactionStatus::Reversed %}
  <svg class="danger" viewBox="0 0 24 24" aria-hidden="true"><path d="M9 14 4 9l5-5M4 9h10.5a5.5 5.5 0 0 1 0 11H11"/></svg>
  <h1>Pagamento estornado</h1>
  <p class="secondary">Este pagamento foi desfeito, e o valor voltou para quem pagou.</p>
  {% endmatch %}
</section>

<section class="panel">
  <p class="label secondary">{{ receipt.transaction.transaction_type.get_label() }}</p>
  <p class="figure">{{ receipt.transaction.amount_cents.format_brl() }}</p>
  <p class="detail secondary">{{ created_at.strftime("%d/%m/%Y às %H:%M:%S") }} (Brasília)</p>
  <dl>
    {% call party_row("Para", receipt.payee) %}{% endcall %}
    {% call party_row("Pago por", receipt.payer) %}{% endcall %}
    {% if let Some(end_to_end_id) = receipt.transaction.end_to_end_id %}
    <div><dt>ID da transação</dt><dd class="code">{{ end_to_end_id }}</dd></div>
    {% endif %}
    <div>
      <dt>Código</dt>
      <dd class="code">
        {%- for character in receipt.verification_code.chars() -%}
          {{ character }}{% if loop.index.is_multiple_of(4) %} {% endif %}
        {%- endfor -%}
      </dd>
    </div>
  </dl>
</section>

<p class="detail secondary footnote">
  Situação em {{ checked_at.strftime("%d/%m/%Y às %H:%M") }}.
  Os nomes aparecem abreviados para proteger quem pagou e quem recebeu.
</p>
{% endblock %}
