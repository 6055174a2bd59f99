import type { widgets as source } from '../en/widgets';
import type { Translation } from '../Translation';

export const widgets: Translation<typeof source> = {
  title: 'أدوات الشاشة',
  rowSubtitle: 'سمة {{theme}}',
  names: {
    NextPrayer: 'الصلاة القادمة',
    PrayerTimes: 'مواقيت الصلاة',
    IntervalTasks: 'المهام الحالية',
  },
  descriptions: {
    NextPrayer: 'الصلاة القادمة ووقتها.',
    PrayerTimes: 'مواقيت اليوم الستة مع التاريخ الهجري.',
    IntervalTasks: 'ما خططت له في هذه الفترة من اليوم.',
  },
  themes: {
    garden: 'الروضة',
    night: 'الليل',
    dawn: 'الصباح',
    dusk: 'الشفق',
    ocean: 'البحر',
    desert: 'الصحراء',
    pearl: 'اللؤلؤ',
  },
  openApp: 'افتح «بين»',
  expired: 'لتحديث هذه الأداة',
  noLocation: 'لترى يومك هنا',
  followingPrayer: 'ثم {{name}} {{time}}',
  until: 'حتى {{time}}',
  noTasks: 'لا مهام في هذه الفترة.',
  hiddenTasks: 'مهام أخرى: {{taskCount}}',
  doneTask: '{{title}} (أُنجزت)',
  sections: { theme: 'السمة', preview: 'معاينة', instructions: 'إضافة أداة' },
  instructions: {
    android: 'اضغط مطوّلًا على مساحة فارغة في الشاشة الرئيسية، ثم اضغط «الأدوات» واختر «بين».',
    ios: 'اضغط مطوّلًا على الشاشة الرئيسية، ثم اضغط «تحرير» أو + وأضف أداة من «بين». افتح التطبيق مرة في الأسبوع على الأقل لتبقى محدَّثة.',
  },
  privacyNote: 'يستطيع كل من يرى شاشتك الرئيسية قراءة المهام الظاهرة في الأداة.',
};
