/* Buttons and form fields. */
.button,
.icon-button {
  display: inline-flex;
  min-height: var(--control-height);
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  padding: 0.375rem 1.125rem;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--tone-tint, var(--border));
  color: var(--tone, var(--text));
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  background: var(--button);
  color: var(--on-button);
}
.button.plain {
  background: none;
  color: var(--primary);
}
.icon-button {
  min-width: 2.75rem;
  min-height: 2.75rem;
  padding: 0;
  background: none;
  color: var(--muted);
}
.button:hover,
.icon-button:hover {
  filter: brightness(0.94);
}
.button:active,
.icon-button:active,
form[aria-busy] .button {
  opacity: 0.7;
}

input,
select {
  width: 100%;
  min-width: 0;
  height: var(--control-height);
  padding: 0 0.875rem;
  border: 1px solid var(--control-border);
  border-radius: var(--control-radius);
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input:focus-visible,
select:focus-visible {
  outline-offset: -1px;
}
input::placeholder {
  color: var(--muted);
}
input[readonly] {
  border-color: var(--border);
  background: var(--background);
}
input[aria-invalid],
select[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

select {
  padding-right: 2.5rem;
  appearance: none;
  background: url('chevron-down.svg') right 0.875rem center / 1rem no-repeat var(--surface);
  text-overflow: ellipsis;
}

input[type='file'] {
  height: auto;
  padding: clamp(0.5rem, 2vw, 1.5rem);
  border: 2px dashed var(--control-border);
  cursor: pointer;
}
input::file-selector-button {
  min-height: 2.75rem;
  margin-right: 0.625rem;
  padding: 0 0.875rem;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
}

.field {
  min-width: 0;
  padding: 0;
  border: 0;
}
.field > label,
.field > legend {
  display: block;
  margin-bottom: 0.375rem;
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}
.field-notes p {
  margin-top: 0.375rem;
}
.field-error-text {
  color: var(--danger);
}
.field-error {
  display: flex;
  gap: 0.375rem;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}
.field-error .icon {
  width: 1.25rem;
  height: 1.25rem;
}

.password,
.search {
  position: relative;
}
.password input {
  padding-right: 3rem;
}
.password button {
  position: absolute;
  top: 2px;
  right: 2px;
}
.password button[aria-pressed='true'] {
  color: var(--primary);
}
.search input {
  padding-left: 2.75rem;
}
.search .icon {
  position: absolute;
  top: 0.8125rem;
  left: 0.875rem;
  color: var(--muted);
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.choice {
  display: inline-flex;
  min-height: 2.75rem;
  align-items: center;
  gap: 0.5rem;
  padding: 0.25rem 0.875rem;
  border: 1px solid var(--control-border);
  border-radius: var(--control-radius);
  background: var(--surface);
  color: inherit;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}
.choice:has(:checked),
.choice[aria-current] {
  border-color: var(--primary);
  background: var(--primary-tint);
  color: var(--primary);
}
.choice input {
  width: 1.125rem;
  height: 1.125rem;
  flex: none;
  accent-color: var(--button);
}
.choice input:not(:checked) {
  padding: 0;
  border: 1.5px solid var(--muted);
  border-radius: 4px;
  appearance: none;
}
.choice input[type='radio']:not(:checked) {
  border-radius: 50%;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 0.75rem;
}
.filters .search {
  flex: 1 1 16rem;
}
.filters .field {
  flex: 1 1 9rem;
}
.filters .field:has(select) {
  flex-basis: auto;
}

@media (min-width: 62rem) {
  .filters .search {
    max-width: 22rem;
    flex-basis: 12rem;
  }
  .filters .field {
    max-width: 14rem;
    flex: 0 1 auto;
  }
}
