export const PAGE_STYLES = `
  :root {
    --primary: #1f66b8; --text: #2c3e50; --muted: #566573; --divider: #e9ecef;
    --success: #17753f; --success-tint: #e8f6ef; --warning: #8f5200; --warning-tint: #fff3e0;
    --danger: #b92d20; --danger-tint: #ffeded; --background: #f5f6fa; --surface: #ffffff;
  }
  body {
    margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
    font: 16px/1.4 system-ui, sans-serif; font-variant-numeric: tabular-nums;
  }
  main { max-width: 480px; margin: 0 auto; padding: 20px 16px; }
  h1, p, dl, dd { margin: 0; }
  h1 { font-size: 20px; }
  section { margin: 12px 0; padding: 16px; border-radius: 12px; background: var(--surface); }
  dl { margin: -12px 0; }
  dl div { display: flex; justify-content: space-between; gap: 16px; padding: 12px 0; }
  dl div + div { border-top: 1px solid var(--divider); }
  dt { flex: none; color: var(--muted); }
  dd { font-weight: 600; text-align: right; }
  .brand { color: var(--primary); font-size: 18px; font-weight: 700; }
  .verified { background: var(--success-tint); color: var(--success); }
  .unverified { background: var(--danger-tint); color: var(--danger); }
  .figure { font-size: 34px; font-weight: 700; }
  .caption { color: var(--muted); font-size: 14px; }
  .note {
    margin-top: 8px; padding: 8px 12px; border-radius: 8px;
    background: var(--warning-tint); color: var(--warning);
  }`;
