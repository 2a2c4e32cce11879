import { communities, DEFAULT_BRAND_COLOR } from '@rollbook/contract/communities';
import { communityPath, joinPath } from '@rollbook/contract/links';
import { FIRST_CATEGORY } from '@rollbook/contract/setup';
import { router } from 'expo-router';
import { DateTime } from 'luxon';
import { call, type PickedFile } from '@/platform/api';
import { Field, toast } from '@/ui';
import { ColorWithPreview, LogoField, PlaceFields, type CommunityForm } from './community-fields';
import { suggestSlug } from './suggest-slug';

export const NEW_COMMUNITY = {
  name: '',
  slug: '',
  brandColor: DEFAULT_BRAND_COLOR,
  timeZone: DateTime.local().zoneName,
  currency: 'USD',
  category: FIRST_CATEGORY,
};

interface NewCommunityFieldsProps {
  form: CommunityForm<'slug' | 'category'>;
  logo: PickedFile | null;
  onLogo: (file: PickedFile | null) => void;
}

export function NewCommunityFields({ form, logo, onLogo }: NewCommunityFieldsProps) {
  const name = form.field('name');
  const slug = form.field('slug');
  const picture = logo && { id: logo.uri, url: logo.uri, thumbUrl: logo.uri };

  function rename(typed: string) {
    if (slug.value === suggestSlug(name.value ?? '')) slug.onChange(suggestSlug(typed));
    name.onChange(typed);
  }

  return (
    <>
      <Field label="Name" autoComplete="off" {...name} onChange={rename} />
      <Field
        label="Short name"
        kind="verbatim"
        hint={`For links such as ${joinPath(slug.value || 'surveyors')}. It cannot be changed later.`}
        {...slug}
      />
      <LogoField logo={picture} onChange={onLogo} />
      <ColorWithPreview form={form} logo={picture} />
      <PlaceFields form={form} />
      <Field
        label="First category of membership"
        hint="You can add others, such as Student or Fellow, later."
        {...form.field('category')}
      />
    </>
  );
}

/** A logo can be uploaded only once its community exists. */
export async function openNewCommunity(slug: string, logo: PickedFile | null) {
  try {
    if (logo) await call(communities.setLogo, { file: logo }, { slug });
  } catch (error) {
    toast(`The logo was not saved, so add one in Settings. ${(error as Error).message}`, 'bad');
  }
  router.replace(communityPath(slug));
}
