import type { tasbih as source } from '../en/tasbih';
import type { Translation } from '../Translation';

export const tasbih: Translation<typeof source> = {
  title: 'المسبحة',
  ofTarget: 'من {{target}}',
  countOfTarget: '{{value}} من {{target}}',
  hint: 'المس أي موضع للعدّ',
  targetReached: 'بلغت العدد، ويمكنك المتابعة.',
  sequenceFinished: 'تمّ التسبيح.',
  reset: 'تصفير العدّاد',
  startAgain: 'البدء من جديد',
  resetDone: 'صُفّر العدّاد وكان {{value}}.',
  presets: {
    afterPrayer: 'بعد الصلاة',
    subhanAllah: 'سبحان الله',
    alhamdulillah: 'الحمد لله',
    allahuAkbar: 'الله أكبر',
    tahlil: 'لا إله إلا الله',
    istighfar: 'أستغفر الله',
    subhanAllahWaBihamdih: 'سبحان الله وبحمده',
    hawqalah: 'لا حول ولا قوة إلا بالله',
    salawat: 'اللهم صلِّ على محمد',
  },
  sequence: '33 ثم 33 ثم 34 (مسلم 596)',
  phrases: {
    title: 'اختيار الذكر',
    add: 'إضافة ذكر',
    edit: 'تعديل {{label}}',
    deleted: 'حُذف الذكر.',
    pulse: 'اهتزاز مع كل لمسة',
    pulseHint: 'يهتز الهاتف دائمًا عند بلوغ العدد',
  },
  label: {
    addTitle: 'ذكر جديد',
    editTitle: 'تعديل الذكر',
    field: 'الذكر',
    required: 'اكتب الذكر أو اسمًا له.',
    tooLong: 'اجعله في حدود 80 حرفًا.',
  },
  target: {
    title: 'العدد',
    custom: 'عدد آخر',
    customValue: 'عدد آخر: {{target}}',
    customTitle: 'عدد آخر',
    hint: 'من 1 إلى 9,999',
    invalid: 'أدخل عددًا صحيحًا من 1 إلى 9,999.',
  },
};
