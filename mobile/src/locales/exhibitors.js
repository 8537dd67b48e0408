export default {
  ja: {
    title: '出展者',
    inRoom: '{{room}}の出展者',
    booth: '小間 {{booth}}',
    about: '{{name}}について',
    empty: '出展者はまだ掲載されていません',
  },
  en: {
    title: 'Exhibitors',
    inRoom: 'Exhibitors in {{room}}',
    booth: 'Booth {{booth}}',
    about: 'About {{name}}',
    empty: 'No exhibitors yet',
  },
};
