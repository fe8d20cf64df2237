import type { FileExchange, SlipPrinter } from '@/services/files';

const copies: string[] = [];

function addressOf(text: string, type: string): string {
  const address = URL.createObjectURL(new Blob([text], { type }));
  copies.push(address);
  return address;
}

export const browserFiles: FileExchange = {
  async shareJson(name, text) {
    Object.assign(document.createElement('a'), {
      href: addressOf(text, 'application/json'),
      download: name,
    }).click();
  },

  choose: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
            : null,
        );
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),

  async clearCopies() {
    copies.splice(0).forEach((address) => URL.revokeObjectURL(address));
  },
};

async function openInNewTab(html: string): Promise<void> {
  if (!window.open(addressOf(html, 'text/html')))
    throw new Error('The browser blocked the new tab');
}

export const browserPrinter: SlipPrinter = {
  print: openInNewTab,
  sharePdf: (_name, html) => openInNewTab(html),
};
