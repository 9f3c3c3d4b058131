{% extends "page.html" %}
{% block title %}Comprovante não encontrado{% endblock %}
{% block style %}{% include "receipt.css" %}{% endblock %}

{% block content %}
<section class="status">
  <svg class="danger" viewBox="0 0 24 24" aria-hidden="true"><circle cx="11" cy="11" r="8"/><path d="m21 21-4.3-4.3M13.5 8.5l-5 5m0-5 5 5"/></svg>
  <h1>Comprovante não encontrado</h1>
  <p class="secondary">Este endereço não é de nenhum comprovante do Trecho. Leia o QR de novo.</p>
  <p><strong>Não entregue nada antes de ver o dinheiro na sua conta.</strong></p>
</section>
{% endblock %}
