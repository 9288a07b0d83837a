import { z } from 'zod';

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export type Envelope = Partial<z.infer<typeof envelopeSchema>>;

type StoredText = string | null | undefined;

/** Returns an empty envelope for a missing key, malformed JSON or another shape. */
export function parseEnvelope(
  text: StoredText,
  parseJson: (json: string) => unknown = JSON.parse,
): Envelope {
  try {
    return envelopeSchema.parse(parseJson(text ?? ''));
  } catch {
    return {};
  }
}

/**
 * Like `parseEnvelope`, but a truncated `text` gives the `data` before its end, without a `version`.
 * A string or a number that the end may have shortened is omitted, and so is a list in a `record`.
 */
export async function recoverEnvelope(
  text: StoredText,
  dataType: 'list' | 'record',
): Promise<Envelope> {
  const envelope = parseEnvelope(text);
  if (!text || envelope.version !== undefined) {
    return envelope;
  }
  const { Allow, parse } = await import('partial-json');
  const partialTypes = dataType === 'list' ? Allow.COLLECTION : Allow.OBJ;
  return { data: parseEnvelope(text, json => parse(json, partialTypes)).data };
}
