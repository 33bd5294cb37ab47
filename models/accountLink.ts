const MAILED_LINK = /\/(confirm-email|reset-password|join)\/?\?([^#\s>]+)/;

export interface AccountLink {
  kind: 'confirm-email' | 'reset-password' | 'join';
  token: string;
  email?: string;
}

/** Reads a link from one of our e-mails, opened or pasted. */
export function parseAccountLink(text: string): AccountLink | undefined {
  const [, kind, query] = MAILED_LINK.exec(text) ?? [];
  try {
    const params = new Map(
      query
        ?.split('&')
        .map(
          pair => pair.split('=').map(decodeURIComponent) as [string, string],
        ),
    );
    const token = params.get('token');
    return token
      ? {kind: kind as AccountLink['kind'], token, email: params.get('email')}
      : undefined;
  } catch {
    // It was cut off in the middle of an escape.
    return undefined;
  }
}
