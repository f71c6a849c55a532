export interface SharedName {
  /** Any text, without an extension. */
  fileName: string;
  /** The heading of the share sheet. */
  title: string;
}

export interface WhatsAppMessage {
  text: string;
  /** An Indian mobile number, or null to let the owner choose the chat. */
  phone: string | null;
}

/** A PNG. */
export interface CapturedImage {
  /** Without an extension. */
  fileName: string;
  base64: string;
}
