export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
  close(): void;
}

export interface SmsSender {
  send(message: { to: string; text: string }): Promise<void>;
  close(): void;
}

export interface PushMessage {
  id: string;
  type: string;
  businessId: string;
  branchId: string | null;
  targetId: string;
  title: string;
}

export interface PushSender {
  send(deviceTokens: string[], message: PushMessage): Promise<void>;
}
