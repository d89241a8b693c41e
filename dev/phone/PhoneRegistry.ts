import { EventEmitter } from 'node:events';

import type { PhoneState } from '../control/api';
import { Phone, type PhoneOptions, type PhoneTargets } from './Phone';

export class PhoneRegistry extends EventEmitter<{ change: [PhoneState] }> {
  private readonly phones = new Map<string, Phone>();
  /** Two pages that open the same phone at once share one start. */
  private readonly starts = new Map<string, Promise<Phone>>();

  constructor(private readonly targets: PhoneTargets) {
    super();
    // Every control client listens for changes.
    this.setMaxListeners(0);
  }

  openPhone(options: PhoneOptions): Promise<Phone> {
    const start = this.starts.get(options.id) ?? this.startPhone(options);
    this.starts.set(options.id, start);
    return start;
  }

  getPhone(id: string): Phone {
    const phone = this.phones.get(id);
    if (!phone) {
      throw new Error(`No phone has the id ${id}`);
    }
    return phone;
  }

  listPhones(): Phone[] {
    return [...this.phones.values()];
  }

  async removePhone(id: string): Promise<void> {
    const phone = this.getPhone(id);
    this.phones.delete(id);
    this.starts.delete(id);
    await phone.stop();
  }

  async stop(): Promise<void> {
    await Promise.all(this.listPhones().map(phone => phone.stop()));
  }

  private async startPhone(options: PhoneOptions): Promise<Phone> {
    const phone = await Phone.start(options, this.targets);
    phone.on('change', () => this.emit('change', phone.getState()));
    this.phones.set(options.id, phone);
    return phone;
  }
}
