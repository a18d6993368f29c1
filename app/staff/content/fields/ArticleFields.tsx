import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { CheckboxField } from '@/components/form/Checkbox';
import type { IconName } from '@/constants/icons';
import { useFeedback } from '@/hooks/useFeedback';

import { type BlockValues, useContentForm } from '../contentSchema';
import { EMPTY_BLOCKS } from '../contentValues';
import { ImageField, LineField, ParagraphField, UrlField } from './inputs';
import { PartList } from './PartList';

type BlockKind = BlockValues['kind'];

const BLOCK_ICONS: Record<BlockKind, IconName> = {
  paragraph: 'text',
  heading: 'format-title',
  list: 'format-list-bulleted',
  image: 'image-outline',
  link: 'link-variant',
  tip: 'lightbulb-on-outline',
};

export function ArticleFields() {
  const { t } = useTranslation();
  const { choose } = useFeedback();

  function chooseBlock() {
    return choose({
      title: t('learn.editor.article.add'),
      choices: Object.values(EMPTY_BLOCKS).map((block) => ({
        value: block,
        label: t(`learn.block.${block.kind}`),
        icon: BLOCK_ICONS[block.kind],
        variant: 'outline',
      })),
    });
  }

  return (
    <PartList
      name="body.blocks"
      title={t('learn.editor.article.title')}
      addLabel={t('learn.editor.article.add')}
      maxCount={limits.ArticleBody.blocks.maxItems}
      createPart={chooseBlock}
      getLabel={(index, { kind }) =>
        t('learn.editor.article.blockLabel', { position: index + 1, kind: t(`learn.block.${kind}`) })
      }
      renderFields={(index, { kind }) => <BlockFields name={`body.blocks.${index}`} kind={kind} />}
    />
  );
}

function BlockFields({ name, kind }: { name: `body.blocks.${number}`; kind: BlockKind }) {
  const { t } = useTranslation();
  const { control } = useContentForm();
  switch (kind) {
    case 'heading':
      return <LineField name={`${name}.text`} label={t('learn.editor.article.headingText')} />;
    case 'paragraph':
    case 'tip':
      return <ParagraphField name={`${name}.text`} label={t(`learn.editor.article.${kind}Text`)} />;
    case 'list':
      return (
        <>
          <ParagraphField
            name={`${name}.items`}
            label={t('learn.editor.article.items')}
            hint={t('learn.editor.onePerLine')}
          />
          <CheckboxField control={control} name={`${name}.is_numbered`} label={t('learn.editor.article.isNumbered')} />
        </>
      );
    case 'image':
      return (
        <>
          <ImageField name={`${name}.image_key`} label={t('learn.editor.picture')} />
          <LineField name={`${name}.caption`} label={t('learn.editor.caption')} />
        </>
      );
    case 'link':
      return (
        <>
          <LineField name={`${name}.label`} label={t('learn.editor.article.linkLabel')} />
          <UrlField name={`${name}.url`} label={t('learn.editor.article.linkUrl')} />
        </>
      );
  }
}
