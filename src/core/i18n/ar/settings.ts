import type { settings as source } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof source> = {
  title: 'الإعدادات',
  sections: {
    prayerTimes: 'مواقيت الصلاة',
    reminders: 'التذكيرات',
    display: 'العرض',
    data: 'بياناتك',
    app: '«بين»',
  },
  preview: 'اليوم في {{placeName}}',
  previewNeedsLocation: 'بعد تحديد موقعك تظهر مواقيت اليوم هنا.',
  suggested: 'المعتاد في هذا البلد',
  method: {
    title: 'طريقة الحساب',
    angles: 'الفجر {{fajrAngle}}° · العشاء {{ishaAngle}}°',
    angleAndInterval: 'الفجر {{fajrAngle}}° · العشاء بعد المغرب بـ{{minutes}} دقيقة',
    ramadanInterval: '{{description}}، أو {{minutes}} في رمضان',
    seasonal: 'الفجر والعشاء 18° مع تعديل موسمي',
    fajrAngle: 'زاوية الفجر',
    ishaAngle: 'زاوية العشاء',
    names: {
      MWL: 'رابطة العالم الإسلامي',
      ISNA: 'أمريكا الشمالية (إسنا)',
      EGYPT: 'الهيئة المصرية للمساحة',
      UMM_AL_QURA: 'أم القرى',
      KARACHI: 'جامعة كراتشي',
      SAUDI_ARABIA: 'السعودية',
      MOONSIGHTING_COMMITTEE: 'لجنة رؤية الهلال',
      TURKEY: 'تركيا (ديانت)',
      DUBAI: 'دبي',
      QATAR: 'قطر',
      KUWAIT: 'الكويت',
      SINGAPORE: 'سنغافورة',
      MALAYSIA: 'ماليزيا',
      INDONESIA: 'إندونيسيا',
      TEHRAN: 'جامعة طهران',
      CUSTOM: 'زوايا مخصصة',
    },
  },
  asr: {
    title: 'حساب العصر',
    names: { STANDARD: 'الجمهور', HANAFI: 'الحنفي' },
    descriptions: {
      STANDARD: 'ظل المثل: الشافعية والمالكية والحنابلة',
      HANAFI: 'ظل المثلين: يتأخر وقت العصر',
    },
  },
  highLatitude: {
    title: 'قاعدة خطوط العرض العليا',
    message:
      'بعيدًا عن خط الاستواء لا يكتمل ظلام ليالي الصيف، فيُقدَّر وقتا الفجر والعشاء. وتختلف المساجد في طريقة التقدير.',
    names: {
      WHEN_UNREACHED: 'عند الحاجة فقط',
      SEVENTH_OF_NIGHT: 'سُبع الليل',
      MIDDLE_OF_NIGHT: 'منتصف الليل',
      TWILIGHT_ANGLE: 'زاوية الشفق',
    },
    descriptions: {
      WHEN_UNREACHED: 'سُبع الليل، في الأيام التي لا يكتمل فيها الظلام فقط',
      SEVENTH_OF_NIGHT: 'طوال العام: العشاء في السبع الأول والفجر في السبع الأخير',
      MIDDLE_OF_NIGHT: 'طوال العام: لا يتجاوز العشاء ولا الفجر منتصف الليل',
      TWILIGHT_ANGLE: 'طوال العام: الحد جزء من الليل بحسب الزاوية',
    },
  },
  offsets: {
    title: 'تعديل المواقيت',
    none: 'لا يوجد',
    message: 'تصحّح هذه التعديلات بداية وقت كل صلاة لتطابق تقويم بلدك، وليست أوقات الإقامة.',
    reset: 'إعادة ضبط الكل',
    confirmTitle: 'هذا يُقصّر الصيام',
    confirmMessage:
      'تأخير الفجر أو تقديم المغرب يغيّر وقتي السحور والإفطار أيضًا. لا تفعل ذلك إلا إذا وافق تقويم بلدك.',
    confirm: 'الحفظ على أي حال',
  },
  hijri: {
    title: 'التاريخ الهجري',
    message: 'تتبع التواريخ تقويم أم القرى. يمكنك تحريكها حتى يومين لتطابق رؤية الهلال في بلدك.',
  },
  theme: {
    title: 'المظهر',
    names: { system: 'حسب الهاتف', light: 'فاتح', dark: 'داكن' },
  },
  language: {
    title: 'اللغة',
    message: 'يُعاد تشغيل التطبيق عند تغيير اللغة.',
    names: { system: 'حسب الهاتف', en: 'English', ar: 'العربية' },
  },
  more: { throughTheYear: 'على مدار العام' },
};
