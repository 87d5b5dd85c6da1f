import type { status as english } from '../en/status';

export const status: typeof english = {
  systemStatus: {
    title: 'सिस्टम का हाल',
    showDetails: 'पूरा हाल देखें',
    showAll: 'सभी {{total}} दिक्कतें देखें',
    healthy: 'ठीक',
    never: 'अभी तक नहीं',
    lastSuccess: 'आख़िरी SMS: {{age}}',
    lastFailure: 'आख़िरी गड़बड़: {{age}}',
    oldestUnsent: 'सबसे पुराना: {{age}}',
    noUnsent: 'कोई नहीं रुका',
    missingTemplate: 'बाकी: {{name}}',
    noMissingTemplate: 'कोई बाकी नहीं',
    droppedSms: '24 घंटे में नहीं गए SMS: {{total}}',
    lastReport: 'आख़िरी रिपोर्ट: {{age}}',
    jobsRunning: 'चल रहे हैं',
    jobsStalled: 'रुके हैं',
    failedJobs: '24 घंटे में फ़ेल हुए: {{total}}',
    freeStorage: '{{gigabytes}} जीबी खाली',
    signUpQuota: '24 घंटे में {{limit}} में से {{used}}',
    subsystems: {
      gateway: 'SMS सर्विस',
      outbox: 'रुके हुए SMS',
      templates: 'SMS टेम्पलेट',
      reports: 'ट्रैकर की रिपोर्ट',
      jobs: 'सर्वर के काम',
      storage: 'फ़ाइलों की जगह',
      signUps: 'नए नंबरों को OTP',
    },
    templateNames: {
      signInCode: 'लॉगिन का OTP',
      heatCritical: 'बैटरी बहुत गर्म',
      heatSpike: 'बैटरी तेज़ी से गर्म',
      alertCount: 'अलर्ट की गिनती',
    },
    problems: {
      jobs_stalled:
        'सर्वर के काम रुके हैं, इसलिए गर्म बैटरी के SMS नहीं जा रहे। सर्वर संभालने वाले से उसे फिर चालू करवाएँ।',
      gateway_failing:
        'पिछला SMS नहीं गया। OTP और अलर्ट रुक सकते हैं। लॉग आउट न करें, और SMS कंपनी से अपना बैलेंस पता करें।',
      sms_delayed: 'अलर्ट के SMS अटके हैं। जिन ड्राइवरों का अलर्ट खुला है उन्हें फ़ोन करें, फिर SMS कंपनी से बात करें।',
      storage_unavailable: 'कागज़ात सेव नहीं हो सकते। सर्वर संभालने वाले से डिस्क की जाँच करवाएँ।',
      reports_stopped:
        'किसी ट्रैकर से रिपोर्ट नहीं आ रही, इसलिए गर्म बैटरी का पता नहीं चलेगा। गाड़ियाँ चल रही हों तो ट्रैकर कंपनी को फ़ोन करें।',
      storage_low: 'कागज़ात रखने की जगह खत्म हो रही है। सर्वर संभालने वाले से जगह बढ़वाएँ।',
      sign_up_quota_exhausted:
        'नए नंबरों को OTP भेजने की दिन भर की लिमिट पूरी हो गई। नए ड्राइवर को “ड्राइवर” में खुद जोड़ें, फिर वे लॉगिन कर सकेंगे।',
      templates_missing:
        'कुछ SMS बिना टेम्पलेट के नहीं जा सकते। SMS कंपनी में टेम्पलेट रजिस्टर करें और उनकी आईडी सर्वर संभालने वाले को दें।',
      jobs_failing: 'पिछले 24 घंटे में सर्वर का कोई काम फ़ेल हुआ। सर्वर संभालने वाले से लॉग देखने को कहें।',
    },
  },
};
