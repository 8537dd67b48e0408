// The equivalent terms that the template and the sample start with. A language model wrote them, and no clinician has
// checked them. A set holds only names of one thing, never a broader or narrower term, and no abbreviation whose
// meanings are about equally common in this field, such as PT, CR, MS or MI. A term is replaced inside a word, so a name
// with 症 or 術 at its end is listed too, or 大動脈弁狭窄症 would look for "AS症".

const SETS = `
  心臓リハビリテーション; 心リハ; 心臓リハビリ; 心臓リハ; 心大血管リハビリテーション; cardiac rehabilitation
  遠隔リハビリテーション; 遠隔リハ; telerehabilitation
  運動療法; exercise therapy
  有酸素運動; aerobic exercise
  レジスタンストレーニング; レジスタンス運動; 筋力トレーニング; 筋トレ; resistance training
  高強度インターバルトレーニング; HIIT; high-intensity interval training
  吸気筋トレーニング; inspiratory muscle training
  神経筋電気刺激; NMES; neuromuscular electrical stimulation
  早期離床; early mobilization
  運動処方; exercise prescription
  運動耐容能; exercise tolerance; exercise capacity
  身体活動; physical activity
  座位行動; sedentary behavior
  心肺運動負荷試験; 心肺運動負荷検査; CPX; CPET; cardiopulmonary exercise test; cardiopulmonary exercise testing
  嫌気性代謝閾値; 嫌気性閾値; 無酸素性作業閾値; AT; anaerobic threshold
  最高酸素摂取量; peak VO2; VO2 peak; peak oxygen uptake
  呼吸性代償開始点; RCP; respiratory compensation point
  自覚的運動強度; 主観的運動強度; RPE; rating of perceived exertion
  代謝当量; メッツ; METs; metabolic equivalents
  心拍変動; HRV; heart rate variability
  ボルグ; Borg
  6分間歩行; 6分歩行; 六分間歩行
  6分間歩行試験; 6分間歩行テスト; 6分間歩行検査; 6MWT; six-minute walk test; 6-minute walk test
  6分間歩行距離; 6MWD; six-minute walk distance; 6-minute walk distance
  SPPB; Short Physical Performance Battery
  TUG; Timed Up and Go
  握力; grip strength; handgrip strength
  歩行速度; gait speed; walking speed
  膝伸展筋力; knee extension strength; knee extensor strength
  日常生活動作; 日常生活活動; ADL; activities of daily living
  手段的日常生活動作; 手段的ADL; IADL
  生活の質; QOL; quality of life
  健康関連QOL; HRQOL
  バーセルインデックス; バーセル指数; Barthel Index
  機能的自立度評価; FIM; Functional Independence Measure
  フレイル; フレイルティ; frailty
  サルコペニア; sarcopenia
  悪液質; カヘキシア; cachexia
  低栄養; undernutrition; malnutrition
  入院関連機能障害; 入院関連能力低下; HAD; hospitalization-associated disability
  集中治療後症候群; PICS; post-intensive care syndrome
  ICU獲得性筋力低下; ICU-AW; ICU-acquired weakness
  せん妄; 譫妄; delirium
  軽度認知障害; MCI; mild cognitive impairment
  嚥下障害; dysphagia
  心不全; HF; heart failure
  急性非代償性心不全; ADHF
  左室駆出率の低下した心不全; 駆出率の低下した心不全; HFrEF; ヘフレフ
  左室駆出率の保たれた心不全; 駆出率の保たれた心不全; HFpEF; ヘフペフ
  左室駆出率; 左室駆出分画; LVEF; left ventricular ejection fraction
  脳性ナトリウム利尿ペプチド; B型ナトリウム利尿ペプチド; BNP
  心筋梗塞; myocardial infarction
  急性心筋梗塞; AMI; acute myocardial infarction
  ST上昇型心筋梗塞; STEMI
  急性冠症候群; ACS; acute coronary syndrome
  狭心症; angina pectoris
  虚血性心疾患; IHD; ischemic heart disease
  冠動脈疾患; CAD; coronary artery disease
  心血管疾患; CVD; cardiovascular disease
  主要心血管イベント; 主要有害心血管イベント; MACE
  心房細動; AF; AFib; atrial fibrillation
  心室頻拍; ventricular tachycardia
  心室期外収縮; 心室性期外収縮; PVC; VPC
  拡張型心筋症; DCM; dilated cardiomyopathy
  肥大型心筋症; HCM; hypertrophic cardiomyopathy
  心アミロイドーシス; cardiac amyloidosis
  弁膜症; 心臓弁膜症; valvular heart disease
  大動脈弁狭窄; 大動脈弁狭窄症; AS; aortic stenosis
  僧帽弁閉鎖不全; 僧帽弁閉鎖不全症; 僧帽弁逆流; 僧帽弁逆流症; mitral regurgitation
  大動脈解離; aortic dissection
  腹部大動脈瘤; AAA; abdominal aortic aneurysm
  末梢動脈疾患; PAD; peripheral artery disease; peripheral arterial disease
  包括的高度慢性下肢虚血; CLTI
  間欠性跛行; 間歇性跛行; intermittent claudication
  足関節上腕血圧比; ABI; ankle-brachial index
  肺高血圧; 肺高血圧症; pulmonary hypertension
  肺動脈性肺高血圧; 肺動脈性肺高血圧症; PAH
  慢性血栓塞栓性肺高血圧; 慢性血栓塞栓性肺高血圧症; CTEPH
  深部静脈血栓; 深部静脈血栓症; DVT; deep vein thrombosis
  成人先天性心疾患; ACHD; adult congenital heart disease
  がん治療関連心機能障害; CTRCD
  腫瘍循環器; cardio-oncology; onco-cardiology
  経皮的冠動脈インターベンション; 経皮的冠動脈形成術; PCI; percutaneous coronary intervention
  冠動脈バイパス; 冠動脈バイパス術; 冠動脈バイパス手術; CABG; coronary artery bypass
  経カテーテル大動脈弁留置術; 経カテーテル的大動脈弁留置術; 経カテーテル大動脈弁植込み術; 経カテーテル大動脈弁置換術; TAVI; TAVR
  低侵襲心臓手術; MICS
  植込み型除細動器; 植込型除細動器; 植え込み型除細動器; ICD; implantable cardioverter-defibrillator
  心臓再同期療法; CRT; cardiac resynchronization therapy
  ペースメーカー; pacemaker
  補助人工心臓; VAD; ventricular assist device
  左室補助人工心臓; 左心補助人工心臓; LVAD
  心臓移植; 心移植; heart transplantation
  体外式膜型人工肺; ECMO; エクモ
  集中治療室; ICU; intensive care unit
  心電図; ECG; electrocardiogram
  心エコー; 心エコー図; 心エコー検査; 心エコー図検査; 心臓超音波; 心臓超音波検査; echocardiography
  糖尿病; diabetes
  2型糖尿病; Ⅱ型糖尿病; T2DM; type 2 diabetes
  脂質異常症; dyslipidemia
  慢性腎臓病; CKD; chronic kidney disease
  血液透析; hemodialysis
  慢性閉塞性肺疾患; COPD
  睡眠時無呼吸; sleep apnea
  β遮断薬; βブロッカー; β遮断剤; ベータ遮断薬; ベータブロッカー; beta-blocker; β-blocker
  阻害薬; 阻害剤
  アドバンス・ケア・プランニング; 人生会議; ACP; advance care planning
  緩和ケア; palliative care
  共同意思決定; 共有意思決定; 協働意思決定; SDM; shared decision-making
  認知行動療法; CBT; cognitive behavioral therapy
  自己効力感; セルフエフィカシー; self-efficacy
  再入院; readmission; rehospitalization
  復職; 職場復帰; return to work
  クリニカルパス; clinical pathway
  理学療法士; physical therapist; physiotherapist
  作業療法士; occupational therapist
  ランダム化比較試験; 無作為化比較試験; RCT; randomized controlled trial
  新型コロナウイルス感染症; 新型コロナ; COVID-19
  フォンタン; Fontan
  蛋白; たんぱく; たん白
  癌; がん; cancer
  障害者; 障がい者; 障碍者
  鬱血; うっ血
  攣縮; れん縮
  嚥下; えん下
  褥瘡; 褥創
  弯曲; 湾曲
  植込み; 植え込み; 植込
  取り組み; 取組み; 取組`;

export const STANDARD_TERMS = SETS.trim()
  .split(/\n\s*/)
  .map((line) => line.split('; '));

/** As rows of the `terms` sheet. */
export const STANDARD_TERM_ROWS = STANDARD_TERMS.map((words) => ({ words: words.join('; ') }));
