import type { location as source } from '../en/location';
import type { Translation } from '../Translation';

export const location: Translation<typeof source> = {
  title: 'الموقع',
  search: 'ابحث عن مدينة',
  useCurrent: 'استخدام الموقع الحالي',
  useCurrentHint: 'يُقرأ مرة واحدة ويبقى على هذا الهاتف',
  locating: 'جارٍ تحديد موقعك…',
  recent: 'المواقع الأخيرة',
  inUse: 'قيد الاستخدام',
  notSet: 'غير محدد',
  near: 'قرب {{name}}',
  noResults: 'لا توجد مدينة تطابق «{{query}}». جرّب مدينة أكبر قريبة أو أدخل الإحداثيات.',
  failures: {
    DENIED: 'لا يمكن للتطبيق استخدام موقعك، ولا بأس. ابحث عن مدينتك.',
    DISABLED: 'خدمة الموقع متوقفة على هذا الهاتف. ابحث عن مدينتك.',
    TIMEOUT: 'استغرق تحديد موقعك وقتًا طويلًا. ابحث عن مدينتك.',
    UNAVAILABLE: 'تعذّر تحديد موقعك. ابحث عن مدينتك.',
  },
  methodChange: {
    title: 'هل تستخدم الطريقة المحلية؟',
    message:
      'طريقة الحساب المعتادة في {{placeName}} هي «{{suggestedMethod}}». وطريقتك «{{currentMethod}}»، فقد تختلف مواقيتك عن مواقيت المساجد هناك.',
    confirm: 'استخدام الطريقة المحلية',
    cancel: 'الإبقاء على طريقتي',
  },
  coordinates: {
    title: 'إدخال الإحداثيات',
    hint: 'لأي مكان غير موجود في القائمة',
    latitude: 'خط العرض',
    latitudeHint: 'مثال: 21.4225. الجنوب بالسالب.',
    longitude: 'خط الطول',
    longitudeHint: 'مثال: 39.8262. الغرب بالسالب.',
    invalidLatitude: 'أدخل خط عرض بين \u200E-90 و90.',
    invalidLongitude: 'أدخل خط طول بين \u200E-180 و180.',
    submit: 'استخدام هذا الموقع',
  },
  timezone: {
    title: 'المنطقة الزمنية',
    placeholder: 'حسب الإحداثيات',
    search: 'ابحث عن منطقة زمنية',
    noResults: 'لا توجد منطقة مطابقة. جرّب اسم مدينة كبيرة بالإنجليزية، مثل Cairo.',
  },
};
