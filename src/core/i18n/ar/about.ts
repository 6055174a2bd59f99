import type { about as source } from '../en/about';
import type { Translation } from '../Translation';

export const about: Translation<typeof source> = {
  title: 'عن التطبيق',
  version: 'الإصدار {{version}}',
  tagline: 'خطّط ليومك بين الصلوات.',
  privacy: 'بلا حساب ولا إعلانات ولا تتبّع. ما تُدخله يبقى على هذا الهاتف.',
  reviewNote:
    'معاني الأذكار ونطقها بالحروف اللاتينية، ومناسبات التقويم وأعمالها، ومعاني أسماء السور، وأسئلة اليوميات، والواجهة العربية، كتبها نموذج ذكاء اصطناعي ولم تخضع لمراجعة علمية. وللفتوى اسأل من تثق به من أهل العلم.',
  linkFailed: 'تعذّر فتح المتصفح. العنوان هو {{url}}',
  tanzilNotice: { title: 'إشعار مشروع تنزيل', subtitle: 'حقوق النشر وشروط الاستخدام' },
  sections: {
    quran: 'القرآن الكريم',
    translations: 'ترجمات المعاني',
    adhkar: 'الأذكار',
    data: 'الأماكن والمواقيت والتواريخ',
    fonts: 'الخطوط والأيقونات',
  },
  publicDomain: 'ملكية عامة',
  credits: {
    tanzil: 'النص بالرسم العثماني، الإصدار 1.1، دون تغيير',
    quranMeta: 'بيانات الأجزاء والسجدات',
    pickthall: 'الإنجليزية',
    itani: 'الإنجليزية',
    yusufAli: 'الإنجليزية؛ توفي المترجم سنة 1953',
    kanzulIman: 'الأردية',
    hisnAlMuslim: 'اختيار الأذكار وألفاظها من «حصن المسلم» لسعيد القحطاني',
    adhkarDatabase: 'لمقابلة النصوص والأعداد',
    geoNames: 'المدن والمناطق، بعد التصفية والتقريب',
    cldr: 'أسماء البلدان',
    timezones: 'قواعد المناطق الزمنية',
    timezoneLookup: 'المنطقة الزمنية للإحداثيات',
    timezoneBoundaries: 'حدود المناطق الزمنية، عبر timezone-boundary-builder',
    adhan: 'الحساب الفلكي لمواقيت الصلاة',
    hijri: 'تقويم أم القرى',
    magneticModel: 'النموذج المغناطيسي العالمي 2025، للبوصلة',
    amiri: 'مؤلفو مشروع الخط الأميري',
    inter: 'مؤلفو مشروع الخط',
    plex: 'شركة IBM',
    fontAwesome: 'شركة Fonticons',
  },
};
