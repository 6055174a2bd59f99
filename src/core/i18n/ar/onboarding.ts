import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof source> = {
  step: 'الخطوة {{step}} من {{stepCount}}',
  welcome: {
    title: 'يومك بين الصلوات',
    message:
      'يحتاج «بين» إلى معرفة مكانك لحساب مواقيت الصلاة. يبقى موقعك، ككل شيء هنا، على هذا الهاتف.',
    chooseCity: 'اختيار مدينة',
    skip: 'التخطي الآن',
    importBackup: 'استيراد نسخة احتياطية',
  },
  city: { title: 'اختر مدينتك' },
  method: {
    title: 'كيف تُحسب المواقيت؟',
    message: 'اختر ما يعتمده مسجدك. يمكنك تغييره في أي وقت من الإعدادات.',
  },
  reminders: {
    title: 'كيف تحب أن يذكّرك «بين»؟',
    message: 'سيطلب هاتفك الإذن في الخطوة التالية. يمكنك ضبط كل صلاة على حدة من الإعدادات.',
    soundTitle: 'أضف تسجيلًا للأذان',
    allow: 'تفعيل التذكيرات',
    skip: 'ليس الآن',
  },
};
