/* Fonts, design tokens and element defaults. The tokens have the same values as the app's theme. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/inter-400.woff2') format('woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/inter-500.woff2') format('woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/inter-600.woff2') format('woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/inter-700.woff2') format('woff2');
}

:root {
  --background: #f3f4f6;
  --surface: #ffffff;
  --border: #e5e7eb;
  --control-border: #c4c9d2;
  --text: #111827;
  --muted: #4b5563;
  --primary: #1d4ed8;
  --primary-tint: #dbeafe;
  --success: #047857;
  --success-tint: #d1fae5;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
  --afternoon: #0f766e;
  --afternoon-tint: #ccfbf1;
  --evening: #6d28d9;
  --evening-tint: #ede9fe;
  --button: #2563eb;
  --on-button: #ffffff;
  --gradient: linear-gradient(150deg, #2563eb, #4f46e5);
  --control-height: 3rem;
  --control-radius: 12px;
  --card-radius: 16px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111827;
    --surface: #1f2937;
    --border: #374151;
    --control-border: #4b5563;
    --text: #f9fafb;
    --muted: #9ca3af;
    --primary: #93c5fd;
    --primary-tint: #1e3a5f;
    --success: #6ee7b7;
    --success-tint: #0b3f35;
    --warning: #fcd34d;
    --warning-tint: #48381a;
    --danger: #fca5a5;
    --danger-tint: #51232a;
    --afternoon: #5eead4;
    --afternoon-tint: #12403f;
    --evening: #c4b5fd;
    --evening-tint: #382c63;
    --gradient: linear-gradient(150deg, #1e3a5f, #382c63);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  text-wrap: pretty;
}

h1 {
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

h3 {
  font-size: 1rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  width: 1.375rem;
  height: 1.375rem;
  flex: none;
  fill: currentColor;
}

.muted {
  color: var(--muted);
}

.hint {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* A tone sets the colours of an alert, badge or avatar. */
.info,
.night {
  --tone: var(--primary);
  --tone-tint: var(--primary-tint);
}
.success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}
.warning,
.morning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}
.danger {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}
.afternoon {
  --tone: var(--afternoon);
  --tone-tint: var(--afternoon-tint);
}
.evening {
  --tone: var(--evening);
  --tone-tint: var(--evening-tint);
}
.neutral {
  --tone: var(--text);
  --tone-tint: var(--border);
}
