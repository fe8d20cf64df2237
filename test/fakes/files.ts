import type { ChosenFile } from '@/domain/backup/read';
import type { FileExchange, SlipPrinter } from '@/services/files';

export function fileOf(content: string | Uint8Array | object): ChosenFile {
  const bytes = ArrayBuffer.isView(content)
    ? (content as Uint8Array)
    : new TextEncoder().encode(typeof content === 'string' ? content : JSON.stringify(content));
  return { size: bytes.length, bytes: async () => bytes };
}

export class FakeFiles implements FileExchange {
  shared: { name: string; text: string }[] = [];

  async shareJson(name: string, text: string) {
    this.shared.push({ name, text });
  }

  async choose() {
    return null;
  }

  async clearCopies() {
    this.shared = [];
  }
}

export class FakePrinter implements SlipPrinter {
  printed: string[] = [];
  pdfs: { name: string; html: string }[] = [];

  async print(html: string) {
    this.printed.push(html);
  }

  async sharePdf(name: string, html: string) {
    this.pdfs.push({ name, html });
  }
}
