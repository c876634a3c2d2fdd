/** Runs in the page. Returns a description of each clipped text and each undersized control. */
export function findLayoutFaults() {
  const root = document.querySelector('[data-testid="sheet"]') ?? document.body;
  const isRendered = (element) => element.checkVisibility({ visibilityProperty: true });
  const faults = [];

  function checkWord(textNode, match) {
    const wordRange = document.createRange();
    wordRange.setStart(textNode, match.index);
    wordRange.setEnd(textNode, match.index + match[0].length);
    const lineTops = [...wordRange.getClientRects()].map(({ top }) => top);
    if (Math.max(...lineTops) - Math.min(...lineTops) > 4) faults.push(`broken word: ${match[0]}`);

    const word = wordRange.getBoundingClientRect();
    const { parentElement } = textNode;
    const isOutside = (element) => {
      const { left, right } = element.getBoundingClientRect();
      return word.left < left - 1 || word.right > right + 1;
    };
    if ([parentElement, parentElement.parentElement, document.body].some(isOutside)) {
      faults.push(`horizontal overflow: ${match[0]}`);
    }
  }

  function checkText(textNode) {
    const element = textNode.parentElement;
    if (!isRendered(element) || element.closest('textarea, [data-testid="compass-dial"]')) return;
    for (const match of textNode.data.matchAll(/[^\s\-–]+/g)) checkWord(textNode, match);

    const isOverflowing =
      element.scrollHeight > element.clientHeight + 2 ||
      element.getBoundingClientRect().bottom >
        element.parentElement.getBoundingClientRect().bottom + 1;
    if (isOverflowing) faults.push(`vertical overflow: ${textNode.data}`);
  }

  function checkControl(control) {
    const { width, height } = control.getBoundingClientRect();
    const minSize = control.dataset.testid?.startsWith('mark-') ? 24 : 44;
    if (Math.round(Math.min(width, height)) < minSize) {
      faults.push(`${width}x${height} target: ${control.dataset.testid ?? control.textContent}`);
    }
  }

  const textNodes = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) checkText(textNodes.currentNode);
  const controls = root.querySelectorAll('button, input, textarea, [role=radio], [role=switch]');
  [...controls].filter(isRendered).forEach(checkControl);
  return [...new Set(faults)];
}
