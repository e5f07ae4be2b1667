/** Creates an element with inline `style`. String children become text nodes. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

/** Shows a substitute for a system sheet and resolves when it closes. */
export function showSystemDialog(title: string, ...content: Node[]): Promise<void> {
  const closeButton = createElement(
    'button',
    'height: 44px; border: 0; border-radius: 12px; background: gainsboro; font: inherit; font-weight: 600',
    'Done',
  );
  const dialog = createElement(
    'dialog',
    `display: grid; gap: 12px; box-sizing: border-box; width: 100%; max-width: 430px; margin-bottom: 0;
     padding: 20px; border: 0; border-radius: 20px 20px 0 0; font: 15px system-ui; text-align: center`,
    createElement('strong', 'font-size: 17px', title),
    ...content,
    createElement('small', 'color: dimgray', 'Simulated in the browser preview'),
    closeButton,
  );
  dialog.ariaLabel = title;
  closeButton.onclick = () => dialog.close();
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}
