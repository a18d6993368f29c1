import type { FieldPath } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { PhotoListField } from '@/components/photos/PhotoListField';
import { sizes } from '@/constants/theme';

import { type ContentValues, useContentForm } from '../contentSchema';

type Props = { name: FieldPath<ContentValues>; label: string; hint?: string };

/** One line of text, which wraps on screen so that a long sentence stays readable. */
export function LineField(props: Props) {
  const { control } = useContentForm();
  return <TextField {...props} control={control} multiline submitBehavior="blurAndSubmit" style={styles.line} />;
}

export function ParagraphField(props: Props) {
  const { control } = useContentForm();
  return <TextField {...props} control={control} multiline />;
}

export function UrlField(props: Props) {
  const { control } = useContentForm();
  return <TextField {...props} control={control} inputMode="url" autoCapitalize="none" autoCorrect={false} />;
}

export function ImageField(props: Props) {
  return <PhotoListField {...props} purpose="content_image" maxCount={1} />;
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touchTarget },
});
