export interface Drug {
  substance: string;
  immunosuppressant: boolean;
  /** The generic name first, then brands. */
  names: { en: string[]; ru: string[] };
}

export const TACROLIMUS = 'tacrolimus';

type Names = [english: string, russian: string];

const IMMUNOSUPPRESSANTS: Names[] = [
  [
    'Tacrolimus, Prograf, Advagraf, Envarsus, Astagraf, Adoport, Modigraf, Dailiport, Pangraf, Tacni',
    'Такролимус, Програф, Адваграф, Такросел, Грастива, Панграф, Прилуксид, Рединесп',
  ],
  [
    'Cyclosporine, Ciclosporin, Neoral, Sandimmune, Gengraf, Equoral',
    'Циклоспорин, Сандиммун, Неорал, Экорал, Оргаспорин',
  ],
  [
    'Mycophenolate, Mycophenolic acid, CellCept, Myfortic, Myfenax',
    'Микофенолат, Микофеноловая кислота, Селлсепт, Майфортик, Майсепт, Фелломун',
  ],
  ['Azathioprine, Imuran', 'Азатиоприн, Имуран'],
  ['Everolimus, Certican, Zortress', 'Эверолимус, Сертикан'],
  ['Sirolimus, Rapamune', 'Сиролимус, Рапамун'],
  ['Belatacept, Nulojix', 'Белатацепт'],
  ['Prednisolone', 'Преднизолон'],
  ['Prednisone', 'Преднизон'],
  ['Methylprednisolone, Medrol', 'Метилпреднизолон, Метипред, Медрол'],
];

const OTHERS: Names[] = [
  ['Co-trimoxazole, Bactrim, Septra', 'Ко-тримоксазол, Бисептол'],
  ['Valganciclovir, Valcyte', 'Валганцикловир, Вальцит'],
  ['Valaciclovir, Valtrex', 'Валацикловир'],
  ['Fluconazole', 'Флуконазол'],
  ['Nystatin', 'Нистатин'],
  ['Omeprazole', 'Омепразол'],
  ['Pantoprazole', 'Пантопразол'],
  ['Famotidine', 'Фамотидин'],
  ['Amlodipine', 'Амлодипин'],
  ['Nifedipine', 'Нифедипин'],
  ['Bisoprolol', 'Бисопролол, Конкор'],
  ['Metoprolol', 'Метопролол'],
  ['Carvedilol', 'Карведилол'],
  ['Losartan', 'Лозартан'],
  ['Valsartan', 'Валсартан'],
  ['Lisinopril', 'Лизиноприл'],
  ['Enalapril', 'Эналаприл'],
  ['Ramipril', 'Рамиприл'],
  ['Moxonidine', 'Моксонидин'],
  ['Doxazosin', 'Доксазозин'],
  ['Furosemide, Lasix', 'Фуросемид'],
  ['Torasemide', 'Торасемид'],
  ['Dapagliflozin, Farxiga, Forxiga', 'Дапаглифлозин, Форсига'],
  ['Empagliflozin, Jardiance', 'Эмпаглифлозин, Джардинс'],
  ['Finerenone, Kerendia', 'Финеренон'],
  ['Insulin', 'Инсулин'],
  ['Atorvastatin', 'Аторвастатин'],
  ['Rosuvastatin', 'Розувастатин'],
  ['Aspirin', 'Аспирин'],
  ['Allopurinol', 'Аллопуринол'],
  ['Febuxostat', 'Фебуксостат'],
  ['Sodium bicarbonate', 'Натрия гидрокарбонат'],
  ['Sevelamer, Renvela', 'Севеламер'],
  ['Calcium carbonate', 'Кальция карбонат'],
  ['Alfacalcidol', 'Альфакальцидол'],
  ['Calcitriol', 'Кальцитриол'],
  ['Colecalciferol, Vitamin D', 'Колекальциферол, Витамин D'],
  ['Cinacalcet', 'Цинакальцет'],
  ['Epoetin', 'Эпоэтин'],
  ['Darbepoetin, Aranesp', 'Дарбэпоэтин, Аранесп'],
  ['Ferrous sulfate', 'Железа сульфат'],
  ['Folic acid', 'Фолиевая кислота'],
  ['Magnesium', 'Магний'],
];

function drugsOf(rows: Names[], immunosuppressant: boolean): Drug[] {
  return rows.map(([english, russian]) => ({
    substance: english.replace(/,.*/, '').toLowerCase(),
    immunosuppressant,
    names: { en: english.split(', '), ru: russian.split(', ') },
  }));
}

/** Common transplant and kidney drugs. Names only: the app never suggests a dose. */
export const DRUGS: Drug[] = [...drugsOf(IMMUNOSUPPRESSANTS, true), ...drugsOf(OTHERS, false)];
