import { CLINICAL_WORDS } from '@glomera/shared';
import type { Communication, Resource } from '@medplum/fhirtypes';
import { present } from '../../present';
import type { ExportedMessage, ExportSource } from '../export-source';
import { exportWord } from '../export-words';
import { messageText } from '../message-text';
import { attachments, hl7Concept, referenceTo, resourceId, unlessEmpty } from './parts';

export function profileResources(source: ExportSource): Resource[] {
  const { patient, locale } = source;
  const { organ, transplantDate, allergies } = patient;
  const transplant = present(
    exportWord('transplant', locale),
    organ && CLINICAL_WORDS[locale].organs[organ],
  );
  return present<Resource>(
    {
      resourceType: 'Patient',
      id: patient.id,
      name: [{ text: patient.displayName }],
      telecom: [{ system: 'email', value: patient.email }],
      gender: patient.sex ?? undefined,
      birthDate: patient.birthDate ?? undefined,
    },
    Boolean(organ ?? transplantDate) && {
      resourceType: 'Procedure',
      id: resourceId(source, 'transplant'),
      status: 'completed',
      code: { text: transplant.join(': ') },
      subject: referenceTo(patient),
      asserter: referenceTo(patient),
      performedDateTime: transplantDate ?? undefined,
    },
    !!allergies && {
      resourceType: 'AllergyIntolerance',
      id: resourceId(source, 'allergies'),
      clinicalStatus: hl7Concept('allergyintolerance-clinical', 'active'),
      verificationStatus: hl7Concept('allergyintolerance-verification', 'unconfirmed'),
      code: { text: allergies },
      patient: referenceTo(patient),
      asserter: referenceTo(patient),
    },
  );
}

/** None for a withdrawn instruction, which another clinic must not take for one that holds. */
export function communications(message: ExportedMessage, source: ExportSource): Communication[] {
  if (message.deletedAt) return [];
  const { patient, locale } = source;
  const text = messageText(message, locale);
  const files = attachments(source, [message.attachmentId]);
  return [
    {
      resourceType: 'Communication',
      id: resourceId(source, 'message', message.threadId, message.id),
      status: 'completed',
      category: message.instruction
        ? [hl7Concept('communication-category', 'instruction')]
        : undefined,
      subject: referenceTo(patient),
      sender:
        message.senderId === patient.id ? referenceTo(patient) : { display: message.senderName },
      sent: message.sentAt,
      received: message.readAt ?? undefined,
      payload: unlessEmpty([
        ...(text ? [{ contentString: text }] : []),
        ...files.map((contentAttachment) => ({ contentAttachment })),
      ]),
    },
  ];
}
