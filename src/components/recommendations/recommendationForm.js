import * as field from '@footround/domain/fields';
import { LIMITS } from '@footround/domain/limits';
import { joinSite, splitSite } from '@footround/domain/recommendations/site';
import { recommendation } from '@footround/domain/records/clinical';
import { z } from 'zod';
import { blankAsNull } from '../../utils/formRules.js';

const rules = recommendation.shape;

// The site's limit covers the foot's name too.
const PLACE_LIMIT = LIMITS.line - 'Right foot, '.length;

export const formSchema = z
  .object({
    treatmentId: rules.treatmentId,
    title: rules.title,
    foot: z.string().nullable(),
    place: field.text(PLACE_LIMIT).trim(),
    frequencyWeeks: rules.frequencyWeeks,
    advice: z.string().trim().pipe(rules.advice),
    product: blankAsNull(rules.product),
    keepAdvice: z.boolean(),
  })
  .transform(({ foot, place, ...rest }) => ({
    ...rest,
    site: joinSite({ foot, place }),
  }));

export const formValues = ({
  treatmentId = null,
  title = '',
  site = '',
  frequencyWeeks = null,
  advice = '',
  product,
} = {}) => ({
  treatmentId,
  title,
  ...splitSite(site),
  frequencyWeeks,
  advice,
  product: product ?? '',
  keepAdvice: false,
});
