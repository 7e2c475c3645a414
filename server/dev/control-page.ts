/** Returns the control page. A form's response is printed below it. */
export function renderControlPage(sections: string[]): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Wakefront dev controls</title>
<style>
  body { max-width: 720px; margin: 32px auto; padding: 0 16px; background: #06111c; color: #f2f7fa; font: 15px/1.5 system-ui; color-scheme: dark; }
  section { margin: 16px 0; padding: 4px 20px 12px; border-radius: 20px; background: #0f1f2e; }
  form { display: flex; flex-wrap: wrap; gap: 12px; align-items: end; margin: 16px 0; }
  label { display: grid; gap: 4px; color: #a3b6c6; font-size: 13px; }
  input, select, button { padding: 8px 12px; border: 1px solid #22384d; border-radius: 12px; background: #182c3f; color: #f2f7fa; font: inherit; }
  input[type=number] { width: 96px; }
  button { background: #3ddbd0; color: #06111c; font-weight: 600; cursor: pointer; }
  output { flex-basis: 100%; color: #a3b6c6; font: 13px monospace; overflow-wrap: anywhere; }
  p { color: #a3b6c6; }
</style>
<h1>Wakefront dev controls</h1>
${sections.map((section) => `<section>${section}</section>`).join('\n')}
<script>
  addEventListener('submit', async (event) => {
    event.preventDefault();
    const form = event.target;
    const response = await fetch(form.getAttribute('action'), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(Object.fromEntries(new FormData(form, event.submitter))),
    });
    const output = form.querySelector('output') ?? form.appendChild(document.createElement('output'));
    output.textContent = (await response.text()) || 'Done';
  });
</script>
</html>`;
}
