import type { support as source } from '../en/support';
import type { Translation } from '../Translation';

export const support: Translation<typeof source> = {
  title: 'ادعم «بين»',
  rowSubtitle: 'شراء اختياري لمرة واحدة',
  heading: 'ساعد «بين» على الاستمرار',
  message: 'لا إعلانات في «بين» ولا تتبّع. إن نفعك التطبيق فيمكنك دعم تطويره بدفعة واحدة.',
  supporter: 'داعم',
  thanksHeading: 'شكرًا لك',
  thanksMessage: 'بدعمك يبقى «بين» مجانيًا وحافظًا لخصوصية الجميع. جزاك الله خيرًا.',
  benefits: {
    themes: { title: 'أربع سمات إضافية للأدوات', subtitle: 'الشفق والبحر والصحراء واللؤلؤ' },
    mark: { title: 'علامة شكر', subtitle: 'في الإعدادات، لا يراها غيرك' },
  },
  freeNote: 'كل ما سوى ذلك في «بين» مجاني للجميع، بهذا الشراء أو من دونه.',
  priceNote: 'يعرض المتجر السعر قبل الدفع.',
  purchase: 'كن داعمًا',
  restore: 'استعادة الشراء',
  chooseTheme: 'اختر سمة للأدوات',
  results: {
    CANCELLED: 'أُلغيت العملية ولم يتغيّر شيء.',
    UNAVAILABLE: 'المتجر غير متاح، فلا يمكن الشراء أو الاستعادة حاليًا.',
    FAILED: 'لم يتمكن المتجر من إتمام العملية. حاول لاحقًا، أو استعد الشراء إن خُصم المبلغ.',
    NOT_FOUND: 'لم نجد شراءً سابقًا لحساب المتجر هذا.',
  },
};
