// expo-print's web build prints the app's own page, so the document gets a frame of its own.

let frame = null;

export async function printDocument(name, html) {
  // The last frame stays until now, since some browsers print after `print()` has returned.
  frame?.remove();
  frame = Object.assign(document.createElement("iframe"), { srcdoc: html, title: name });
  // With no `allow-scripts`, nothing in it can run.
  frame.sandbox = "allow-same-origin allow-modals";
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow.print();
  return true;
}
