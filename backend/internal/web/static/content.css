/* Cards, tables, lists and status indicators. */
.card {
  padding: 1.5rem;
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(0 0 0 / 6%);
}

.alert {
  display: flex;
  gap: 0.625rem;
  padding: 0.875rem 1rem;
  border-radius: var(--control-radius);
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 500;
  overflow-wrap: anywhere;
}
.alert-body {
  display: grid;
  flex: 1;
  gap: 0.5rem;
  font-weight: 400;
}
.alert .changes {
  padding: 0.625rem 0.875rem;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.9375rem;
}

.badge {
  display: inline-block;
  padding: 0.1875rem 0.75rem;
  border-radius: 1rem;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.avatar {
  display: grid;
  width: 2.75rem;
  height: 2.75rem;
  flex: none;
  place-items: center;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 600;
}

.identity {
  display: flex;
  min-width: 0;
  align-items: center;
  gap: 0.875rem;
}
.identity > div {
  min-width: 0;
  overflow-wrap: anywhere;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  padding-block: 3rem;
  text-align: center;
}
.empty-state .avatar {
  width: 4rem;
  height: 4rem;
}
.empty-state p {
  max-width: 28rem;
}

.list:not(.card) {
  padding: 0;
}
.list {
  list-style: none;
}
.list > li {
  display: flex;
  min-height: 3.5rem;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem 0.75rem;
  padding-block: 0.625rem;
}
.list > li + li {
  border-top: 1px solid var(--border);
}
.list + form > h3 {
  padding-top: 1rem;
  border-top: 1px solid var(--border);
}
.list .identity {
  flex: 1 1 16rem;
}

.link-list {
  padding-block: 0.5rem;
}
.link-list > li {
  position: relative;
  flex-wrap: nowrap;
}
.link-list > li > .icon {
  color: var(--muted);
}

.checklist {
  padding-block: 0.25rem;
}
.checklist > li {
  flex-direction: column;
  align-items: start;
  padding-block: 1.25rem;
}
.checklist .identity {
  flex: none;
  align-items: start;
}
.checklist .identity + * {
  margin: 0.375rem 0 0 3.625rem;
}

.disclosure summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
  cursor: pointer;
}
.disclosure[open] summary > .icon {
  rotate: 90deg;
}
.disclosure .list {
  margin-top: 0.75rem;
}

.figures {
  display: grid;
  gap: 0.75rem;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
}
.figure {
  font-size: 1.75rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.changes {
  padding: 0;
  font-size: 0.875rem;
  list-style: none;
  overflow-wrap: anywhere;
}

.table-card {
  position: relative;
  overflow-x: auto;
  padding: 0;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.75rem 1.125rem;
  font-weight: inherit;
  text-align: left;
}
thead th {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}
tbody tr,
tfoot tr {
  position: relative;
  border-top: 1px solid var(--border);
}
tfoot {
  font-weight: 700;
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

/* The link's hit area covers its row. */
.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
tr:has(.row-link):hover {
  background: color-mix(in srgb, var(--primary-tint) 30%, transparent);
}

/* On a phone each row becomes a block, and each cell shows its column's label. */
@media (max-width: 46rem) {
  .page-header form {
    display: flex;
  }
  a.choice,
  .page-header form,
  .page-header .actions,
  .page-header .button {
    flex-grow: 1;
  }
  .figures {
    gap: 0.5rem;
    grid-template-columns: 1fr;
  }
  .figures .card {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-block: 0.375rem;
  }
  .card:not(.table-card) {
    padding-inline: 1rem;
  }
  thead {
    display: none;
  }
  tbody tr,
  tfoot tr {
    display: grid;
    gap: 0.25rem;
    padding: 0.875rem 1rem;
  }
  tbody tr:first-child {
    border-top: 0;
  }
  th,
  td {
    padding: 0;
  }
  tbody th {
    margin-bottom: 0.25rem;
  }
  td:empty,
  td[data-label]:empty {
    display: none;
  }
  td[data-label] {
    display: flex;
    justify-content: space-between;
    gap: 1rem;
    font-size: 0.9375rem;
    text-align: right;
  }
  td[data-label]::before {
    color: var(--muted);
    content: attr(data-label);
    text-align: left;
  }
}
