import type { IncomingShare, ShareInbox } from '@/services/share-inbox';

type ShareContent = Pick<IncomingShare, 'texts' | 'files'>;

/** Like the phone's inbox, it holds one share, which a newer one replaces. */
export class FakeShareInbox implements ShareInbox {
  content: ShareContent | null = null;
  private isRead = false;
  private readonly listeners = new Set<() => void>();

  deliverShare({ texts = [], files = [] }: Partial<ShareContent>): void {
    this.content = { texts, files };
    this.isRead = false;
    for (const listener of this.listeners) listener();
  }

  async readShare(): Promise<IncomingShare | null> {
    const { content } = this;
    if (!content || this.isRead) return null;
    this.isRead = true;
    const acknowledge = (): void => {
      if (this.content === content) this.content = null;
    };
    return { ...content, acknowledge };
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
