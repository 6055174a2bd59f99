import type { pause as source } from '../en/pause';
import type { Translation } from '../Translation';

export const pause: Translation<typeof source> = {
  title: 'إيقاف مؤقت',
  subtitle: 'لأيام الاستراحة، دون سؤال عن السبب.',
  start: 'بدء الإيقاف المؤقت',
  edit: 'تعديل الإيقاف',
  saved: 'حُفظ الإيقاف المؤقت.',
  resume: 'استئناف',
  resumed: 'انتهى الإيقاف المؤقت.',
  remove: 'حذف هذا الإيقاف',
  removed: 'حُذف الإيقاف المؤقت.',
  startDate: 'اليوم الأول',
  endDate: 'اليوم الأخير',
  noEndDate: 'حتى أستأنف',
  endDateHint: 'عند تحديد يوم أخير يعود كل شيء تلقائيًا في اليوم التالي.',
  targets: 'ما الذي يتوقف',
  reminders: 'تذكيرات الصلاة',
  remindersHint: 'تبقى المواقيت ظاهرة',
  habits: 'العادات',
  habitsHint: 'لا تُحسب هذه الأيام من الأسبوع',
  status: {
    off: 'استراحة من التذكيرات أو العادات',
    upcoming: 'يبدأ {{date}}',
    open: 'مفعّل حتى الاستئناف',
    through: 'مفعّل حتى نهاية {{date}}',
  },
  notice: {
    both: 'التذكيرات والعادات متوقفة مؤقتًا.',
    reminders: 'تذكيرات الصلاة متوقفة مؤقتًا.',
    habits: 'العادات متوقفة مؤقتًا.',
  },
  noticeThrough: {
    both: 'التذكيرات والعادات متوقفة حتى نهاية {{date}}.',
    reminders: 'تذكيرات الصلاة متوقفة حتى نهاية {{date}}.',
    habits: 'العادات متوقفة حتى نهاية {{date}}.',
  },
  otherDay: 'العادات متوقفة مؤقتًا في هذا اليوم.',
  errors: {
    endBeforeStart: 'لا يمكن أن يسبق اليوم الأخير اليوم الأول.',
    noTarget: 'اختر التذكيرات أو العادات أو كلتيهما.',
  },
};
