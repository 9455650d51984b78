import type { Task } from '../tasks/task';

const GUARDIAN_RIGHTS =
  'Every guardian can see where the child is and their location history, send messages, get alerts and SOS, and use Listen to hear what’s around the watch.';

function buildEmail(to: string, subject: string, paragraphs: string[]): Task {
  const text = ['Hello,', ...paragraphs, 'Take care,\nPipit'].join('\n\n');
  return { type: 'send_email', to, subject, text };
}

function formatAccessWarning(nickname: string): string {
  return `You can no longer see where ${nickname} is, and the app won’t alert you any more, not even for an SOS. Please don’t take its silence to mean that all is well.`;
}

export function buildInvitationEmail(
  to: string,
  inviterName: string,
  nickname: string,
): Task {
  return buildEmail(to, `${inviterName} invited you to ${nickname}’s watch`, [
    `${inviterName} would like your help looking after ${nickname} on Pipit, the app for ${nickname}’s watch.`,
    `To join, open Pipit and sign in with ${to}. You’ll find the invitation under Watches.`,
    GUARDIAN_RIGHTS,
    'If you weren’t expecting this, you can ignore this email.',
  ]);
}

export function buildAccessRequestEmail(
  to: string,
  requester: { displayName: string; email: string },
  nickname: string,
): Task {
  const name = requester.displayName || 'Someone';
  return buildEmail(to, `${name} asked to join ${nickname}’s watch`, [
    `${name} (${requester.email}) asked to become a guardian of ${nickname}. To approve or decline, open Pipit and look under Watches.`,
    GUARDIAN_RIGHTS,
    `Approve only if you know this email address. Until you do, they see nothing about ${nickname}.`,
  ]);
}

export function buildApprovalEmail(
  to: string,
  primaryName: string,
  nickname: string,
): Task {
  return buildEmail(to, `You’re now a guardian of ${nickname}`, [
    `${primaryName} approved your request. Open Pipit to see ${nickname}’s watch.`,
    GUARDIAN_RIGHTS,
  ]);
}

export function buildRemovalEmail(
  to: string,
  primaryName: string,
  nickname: string,
): Task {
  return buildEmail(to, `You’re no longer a guardian of ${nickname}`, [
    `${primaryName} removed you from ${nickname}’s watch on Pipit.`,
    formatAccessWarning(nickname),
    `If this is a surprise, ask ${primaryName} to invite you again.`,
  ]);
}

export function buildUnpairingEmail(
  to: string,
  primaryName: string,
  nickname: string,
): Task {
  return buildEmail(to, `${nickname}’s watch was unpaired`, [
    `${nickname}’s watch is no longer paired with ${primaryName}’s Pipit account, and its history has been deleted.`,
    formatAccessWarning(nickname),
    `If this is a surprise, please talk to ${primaryName}. The watch can be paired again at any time.`,
  ]);
}
