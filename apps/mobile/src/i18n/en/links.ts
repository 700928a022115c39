export const links = {
  myDoctor: 'My doctor',
  none: 'Not linked',
  inviteCode: 'Invite code',
  shared:
    'A linked doctor sees your profile, eGFR, medications and doses, labs, files, vitals and well-being, and can write to you. You can end the link at any time.',
  enter: {
    title: 'Link to your doctor',
    message: 'Ask your nephrologist or surgeon for their 6-character invite code.',
    private: 'Nothing is shared until you confirm and the doctor accepts.',
  },
  preview: { title: 'Is this your doctor?', action: 'Send request' },
  pending: {
    title: 'Waiting for the doctor',
    message:
      'Chat opens as soon as the doctor accepts. Until then they see only your name and email.',
    withdraw: 'Withdraw request',
  },
  closed: {
    title: 'Your request was declined or withdrawn',
    message: 'No doctor sees your records. To try again, ask for a new invite code.',
  },
  request: {
    accept: 'Accept',
    decline: 'Decline',
    declineTitle: 'Decline this request?',
    declineMessage: 'They will need a new invite code to ask again.',
  },
  end: {
    title: 'End the link?',
    action: 'End link',
    patient:
      '{{name}} will no longer see your records, and your chat will close. You keep your records and instructions.',
    doctor:
      'You will no longer see the records of {{name}}, and your chat will close. Linking again takes a new invite code.',
  },
  invite: {
    generate: 'Generate invite code',
    howTo: 'Your patient enters it in their Chat tab. You then accept their request.',
    validUntil: 'Works once, until {{day}}',
    copy: 'Copy code',
    copied: 'Code copied',
    revoke: 'Revoke',
    revoked: '{{code}} no longer works',
    earlier: 'Unused codes',
  },
};
