.tag {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--tone-tint);
  color: var(--tone-text);
  font: 600 0.8125rem/1.4 var(--font-body);
  white-space: nowrap;
}
