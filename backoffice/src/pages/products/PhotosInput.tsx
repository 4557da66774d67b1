import {IconButton, LinearProgress, Stack} from '@mui/material';
import {MAX_IMAGE_BYTES, type UploadedImage} from '@patli/domain/api';
import {useMutation} from '@tanstack/react-query';
import {Image, ImagePlus, Star, Trash2} from 'lucide-react';
import type {ReactNode} from 'react';
import {useInput, ValidationError} from 'react-admin';
import {useFormContext} from 'react-hook-form';
import {upload} from '../../api/http';
import {FORM_UPLOAD} from '../../forms/FormParts';
import {useText} from '../../i18n/useText';
import {FileDrop} from '../../ui/FileDrop';
import {IconBadge} from '../../ui/IconBadge';
import {ErrorNotice, Notice} from '../../ui/Notice';
import {Panel} from '../../ui/Panel';
import {Row} from '../../ui/Row';
import {Tag} from '../../ui/Tag';

export const PhotosInput = (): ReactNode => {
  const t = useText();
  const {getValues} = useFormContext<{imageUrls: string[]}>();
  const {field, fieldState} = useInput({source: 'imageUrls'});
  const urls: string[] = field.value || [];
  const setUrls = (next: string[]): void => field.onChange([...new Set(next)]);

  const add = useMutation({
    mutationKey: FORM_UPLOAD,
    mutationFn: async (files: File[]) => {
      for (const file of files) {
        const {url} = await upload<UploadedImage>('/admin/images', file);
        setUrls([...getValues('imageUrls'), url]);
      }
    },
  });

  return (
    <Panel title={t('fields.imageUrls')}>
      {urls.length > 0 && (
        <Row wrap gap={2}>
          {urls.map((url, index) => (
            <Stack key={url} sx={{alignItems: 'center', gap: 0.5}}>
              <IconBadge icon={Image} hue="blue" size={128} picture={url} />
              <Row gap={0.5}>
                {index === 0 ? (
                  <Tag tone="info">{t('products.mainPhoto')}</Tag>
                ) : (
                  <IconButton
                    title={t('products.makeMain', {number: index + 1})}
                    onClick={() => setUrls([url, ...urls])}>
                    <Star />
                  </IconButton>
                )}
                <IconButton
                  title={t('products.removePhoto', {number: index + 1})}
                  onClick={() => setUrls(urls.toSpliced(index, 1))}>
                  <Trash2 />
                </IconButton>
              </Row>
            </Stack>
          ))}
        </Row>
      )}
      <FileDrop
        icon={ImagePlus}
        label={t('products.addPhotos')}
        formats="JPEG, PNG, WebP"
        accept="image/jpeg,image/png,image/webp"
        maxBytes={MAX_IMAGE_BYTES}
        multiple
        disabled={add.isPending}
        onPick={add.mutate}
      />
      {add.isPending && <LinearProgress aria-label={t('common.saving')} />}
      <ErrorNotice error={add.error} />
      {fieldState.error?.message && (
        <Notice tone="error">
          <ValidationError error={fieldState.error.message} />
        </Notice>
      )}
    </Panel>
  );
};
