:root {
  color-scheme: light dark;
  --background: #e4f1ef;
  --surface: #fff;
  --primary: #1a787a;
  --on-primary: #fff;
  --primary-subtle: #e9f5f6;
  --text: #191919;
  --text-secondary: #5c6666;
  --input-border: #849191;
  --danger: #c41414;
  --danger-subtle: #fde8e8;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1717;
    --surface: #172525;
    --primary: #5cc8c9;
    --on-primary: #06201f;
    --primary-subtle: #1c3535;
    --text: #e6efee;
    --text-secondary: #9db0af;
    --input-border: #6b8080;
    --danger: #ff9c94;
    --danger-subtle: #3d1d1c;
  }
}
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 20px;
  max-width: 460px;
  min-height: 100dvh;
  margin: auto;
  padding: 16px 12px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  color: var(--primary);
  font-size: 1.75rem;
  font-weight: 700;
}
main { padding: 24px 16px; border-radius: 12px; background: var(--surface); box-shadow: 0 1px 3px #0000001a; }
h1 { font-size: 1.375rem; line-height: 1.3; text-align: center; outline: none; }
#message { margin-top: 8px; color: var(--text-secondary); text-align: center; }
label, small, dt { display: block; color: var(--text-secondary); font-size: 0.875rem; }
label { margin: 16px 0 4px; }
small { margin-top: 4px; }
input, button { width: 100%; min-height: 48px; padding: 0 12px; border-radius: 8px; font: inherit; }
input { border: 1px solid var(--input-border); background: none; color: inherit; }
input[readonly] { border-color: transparent; background: var(--primary-subtle); }
input:focus { outline: 2px solid var(--primary); outline-offset: -1px; }
button { margin-top: 20px; border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600; cursor: pointer; }
button:active, button:disabled { opacity: 0.7; }
#problem, dl { margin-top: 16px; padding: 12px; border-radius: 8px; }
#problem { background: var(--danger-subtle); color: var(--danger); font-size: 0.875rem; font-weight: 600; }
dl { background: var(--primary-subtle); }
dd { font-weight: 600; user-select: all; }
dd + dt { margin-top: 8px; }
