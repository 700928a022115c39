import type { ErrorCode } from '@glomera/shared';

export const errors = {
  unknown: 'Something went wrong. Please try again.',
  unreachable: 'The server cannot be reached. Check your connection and try again.',

  invalid_input: 'Something entered is not valid. Check it and try again.',
  not_found: 'This is no longer there.',
  body_too_large: 'This is too much to send at once. The limit is 1 MB.',
  too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  internal: 'Something went wrong on the server. Please try again.',
  unavailable: 'The server cannot answer right now. Try again shortly.',
  mail_unavailable: 'The email could not be sent. Try again, or use your password.',

  unauthenticated: 'Please sign in again.',
  wrong_credentials: 'The email or password is wrong.',
  wrong_password: 'The password is wrong.',
  wrong_code: 'The code is wrong or has expired.',
  session_expired: 'Your sign-in has expired. Please sign in again.',
  device_revoked: 'This device was signed out.',
  wrong_role: 'This is not available to your account.',
  not_linked: 'You have no active link with this person.',

  invite_invalid: 'This code is unknown, used or expired. Ask your doctor for a new one.',
  already_linked: 'You already have a doctor or a request. End that first.',
  link_not_pending: 'This request is no longer waiting.',
  not_your_message: 'Only its sender can change a message.',
  message_changed: 'You have already edited this on another device.',
  flag_changed: 'A new reading has just been added to this flag. Read it, then mark it reviewed.',

  file_too_large: 'This file is too large. The limit is 15 MB.',
  file_empty: 'This file is empty.',
  file_type_unsupported: 'This file cannot be read as a photo or a PDF.',
  file_size_mismatch: 'The upload was incomplete. Try again.',
  file_not_ready: 'This file is still uploading.',

  too_many_medications: 'At most 100 medications can be active. Pause or delete one first.',
} satisfies Record<ErrorCode, string> & Record<string, string>;
