import { t } from 'i18next';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

import type { ContentInput } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { photoKeysSchema } from '@/components/photos/photoSchema';
import { TOPICS } from '@/constants/topics';
import { createOptionalSchema, createTextSchema, createWholeNumberSchema } from '@/utils/fieldSchemas';

type LinesLimits = { minItems?: number; maxItems: number; items: { maxLength: number } };

/** Converts text with one entry on each line to a list. */
function createLinesSchema({ minItems = 0, maxItems, items: { maxLength } }: LinesLimits) {
  return z
    .string()
    .transform((text) => text.split('\n').flatMap((line) => line.trim() || []))
    .refine((lines) => lines.length >= minItems, { error: () => t('validation.required') })
    .refine((lines) => lines.length <= maxItems, { error: () => t('learn.editor.tooManyLines', { maximum: maxItems }) })
    .refine((lines) => lines.every((line) => line.length <= maxLength), {
      error: () => t('learn.editor.lineTooLong', { maximum: maxLength }),
    });
}

const optionalImageSchema = photoKeysSchema.transform((keys) => keys.at(0) ?? null);
const requiredImageSchema = optionalImageSchema.pipe(z.string({ error: () => t('learn.editor.pictureRequired') }));

const linkUrlSchema = createTextSchema(limits.LinkBlock.url)
  .transform((text) => (text.includes('://') ? text : `https://${text}`))
  .pipe(z.httpUrl({ error: () => t('learn.errors.invalid_url') }));

const blockSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('paragraph'), text: createTextSchema(limits.ParagraphBlock.text) }),
  z.object({ kind: z.literal('heading'), text: createTextSchema(limits.HeadingBlock.text) }),
  z.object({ kind: z.literal('tip'), text: createTextSchema(limits.TipBlock.text) }),
  z.object({ kind: z.literal('list'), is_numbered: z.boolean(), items: createLinesSchema(limits.ListBlock.items) }),
  z.object({
    kind: z.literal('image'),
    image_key: requiredImageSchema,
    caption: createTextSchema(limits.ImageBlock.caption),
  }),
  z.object({ kind: z.literal('link'), label: createTextSchema(limits.LinkBlock.label), url: linkUrlSchema }),
]);

const slideSchema = z.object({
  image_key: requiredImageSchema,
  title: createTextSchema(limits.Slide.title),
  caption: createTextSchema(limits.Slide.caption),
});

const answerSchema = z.object({
  text: createTextSchema(limits.QuizAnswer.text),
  is_correct: z.boolean(),
  feedback: createTextSchema(limits.QuizAnswer.feedback),
});

const questionSchema = z.object({
  prompt: createTextSchema(limits.QuizQuestion.prompt),
  answers: z.array(answerSchema).refine((answers) => answers.filter((answer) => answer.is_correct).length === 1, {
    error: () => t('learn.errors.one_correct_answer'),
  }),
});

const stepSchema = z.object({
  title: createTextSchema(limits.DiyStep.title),
  text: createTextSchema(limits.DiyStep.text),
  image_key: optionalImageSchema,
});

const bodySchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('article'), blocks: z.array(blockSchema) }),
  z.object({ format: z.literal('quiz'), questions: z.array(questionSchema) }),
  z.object({ format: z.literal('slideshow'), slides: z.array(slideSchema) }),
  z.object({
    format: z.literal('video'),
    video_id: createOptionalSchema(createTextSchema(limits.VideoBody.video_id)),
    transcript: createTextSchema(limits.VideoBody.transcript),
  }),
  z.object({
    format: z.literal('infographic'),
    image_key: optionalImageSchema,
    description: createTextSchema(limits.InfographicBody.description),
  }),
  z.object({
    format: z.literal('diy'),
    difficulty: z.enum(limits.DiyBody.difficulty.enum),
    duration_minutes: createOptionalSchema(createWholeNumberSchema(limits.DiyBody.duration_minutes)),
    tools: createLinesSchema(limits.DiyBody.tools),
    safety_note: createTextSchema(limits.DiyBody.safety_note),
    steps: z.array(stepSchema),
  }),
]);

/** The rules for a draft. The server names what else publishing needs. */
export const contentSchema = z.object({
  title: createTextSchema(limits.ContentInput.title),
  summary: createTextSchema(limits.ContentInput.summary),
  topics: z.array(z.enum(TOPICS)),
  cover_key: optionalImageSchema,
  body: bodySchema,
}) satisfies z.ZodType<ContentInput>;

export type ContentValues = z.input<typeof contentSchema>;
export type BlockValues = z.input<typeof blockSchema>;

export const useContentForm = useFormContext<ContentValues>;
