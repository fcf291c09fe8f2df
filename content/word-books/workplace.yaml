title: 职场英语
level: B1
premium: true
units:
  - title: 求职与简历
    headwords: [job, career, apply, CV, cover letter, vacancy, applicant, application, experience, apply for, job description, full-time, skill, qualification, certificate, part-time, internship, entry-level, recruit, employer, intern, recruiter, job fair, portfolio]
  - title: 参加面试
    headwords: [interview, candidate, background, interviewer, shortlist, major in, strength, weakness, confident, responsible for, team player, hard-working, achievement, ambition, impression, under pressure, expertise, stand out, suitable, hire, opportunity, hear back, job offer, turn down]
  - title: 入职第一周
    headwords: [employee, colleague, training, start date, onboarding, welcome aboard, contract, policy, regulation, probation, paperwork, badge, procedure, canteen, register, handbook, dress code, mentor, adapt, guidance, signature, trainee, settle in, get used to]
  - title: 公司与部门
    headwords: [company, department, manager, CEO, founder, board of directors, boss, staff, headquarters, head office, subsidiary, start-up, organization, corporation, assistant, human resources, research and development, supervisor, secretary, engineer, management, co-worker, report to, in charge of]
  - title: 办公室日常
    headwords: [office, desk, document, workplace, printer, photocopy, file, print, copy, print out, stapler, folder, scan, fax, drawer, sticky note, stationery, whiteboard, envelope, equipment, calculator, meeting room, coffee break, commute]
  - title: 收发邮件
    headwords: [email, send, receive, inbox, subject line, recipient, reply, attach, delete, sender, attachment, cc, draft, correspond, urgent, reply all, spam, typo, confirm, inform, format, out of office, reminder, confidential]
  - title: 邮件常用语
    headwords: [regarding, request, inquiry, please find attached, with regard to, as discussed, grateful, apology, sincerely, let me know, feel free to, as soon as possible, formal, prompt, response, for your information, get back to, follow up, further, detail, notify, on behalf of, inconvenience, best regards]
  - title: 电话与线上会议
    headwords: [telephone, dial, contact, conference call, hold on, put through, connect, microphone, screen, leave a message, voicemail, get through, signal, interrupt, repeat, cut off, on mute, unmute, message, network, audio, headset, screen sharing, time zone]
  - title: 安排日程
    headwords: [schedule, appointment, calendar, set up, availability, time slot, arrange, postpone, cancel, reschedule, bring forward, push back, available, convenient, weekly, call off, tied up, make it, monthly, annual, punctual, tentative, at short notice, back-to-back]
  - title: 主持会议
    headwords: [meeting, agenda, attend, get started, attendee, chairperson, topic, discussion, purpose, take the minutes, go over, bring up, conference, session, vote, move on, off topic, brainstorm, decision, summarize, absent, action item, recap, wrap up]
  - title: 表达观点
    headwords: [opinion, agree, disagree, in my opinion, point of view, good point, suggest, propose, support, point out, to be honest, as far as I know, doubt, concern, clarify, on the other hand, pros and cons, in favour of, persuade, reasonable, alternative, in other words, on the same page, consensus]
  - title: 演示与汇报
    headwords: [presentation, audience, chart, overview, slide deck, projector, graph, diagram, illustrate, handout, bullet point, focus on, demonstrate, outline, conclusion, as you can see, pie chart, demo, summary, emphasize, brief, case study, eye contact, sum up]
  - title: 项目启动
    headwords: [project, goal, plan, kick off, project manager, stakeholder, scope, phase, resource, timeline, milestone, deliverable, proposal, approve, estimate, roadmap, draw up, allocate, requirement, strategy, feasible, long-term, short-term, green light]
  - title: 跟进进度
    headwords: [progress, deadline, task, on track, in progress, ahead of schedule, priority, update, delay, behind schedule, catch up, to-do list, complete, assign, submit, prioritize, workload, carry out, overdue, efficient, implement, on hold, keep me posted, sign off]
  - title: 团队协作
    headwords: [team, teamwork, cooperate, teammate, team leader, team building, collaborate, coordinate, communicate, work on, take on, help out, contribute, trust, responsibility, count on, get along, reach out, assist, conflict, leadership, in the loop, hand over, take over]
  - title: 解决问题
    headwords: [problem, solve, solution, go wrong, deal with, look into, risk, error, cause, figure out, root cause, come up with, investigate, prevent, crisis, sort out, workaround, bottleneck, obstacle, improve, effective, setback, double-check, escalate]
  - title: 电脑与系统
    headwords: [computer, laptop, software, log in, log out, username, hardware, system, database, reset, upload, back up, install, download, user, spreadsheet, server, bug, technician, device, security, restart, upgrade, screenshot]
  - title: 数据与报告
    headwords: [report, data, analysis, go up, go down, level off, statistics, trend, increase, fluctuate, compared with, year-on-year, decrease, percentage, average, on average, account for, breakdown, forecast, accurate, quarterly, based on, analyst, benchmark]
  - title: 市场与销售
    headwords: [market, product, brand, marketing, market research, market share, advertise, advertisement, campaign, competitor, target audience, selling point, consumer, survey, slogan, social media, word of mouth, e-commerce, demand, competitive, retail, sales rep, trade show, roll out]
  - title: 客户服务
    headwords: [customer, client, service, customer service, hotline, query, complaint, feedback, satisfaction, bear with me, dissatisfied, warranty, guarantee, replace, repair, after-sales, replacement, free of charge, faulty, respond, loyal, compensation, make up for, take care of]
  - title: 谈判与合同
    headwords: [negotiate, offer, agreement, negotiation, bid, counteroffer, compromise, discount, accept, bottom line, meet halfway, win-win, reject, condition, legal, as long as, terms and conditions, clause, valid, renew, partner, in writing, close a deal, expire]
  - title: 采购与物流
    headwords: [purchase, supply, goods, supplier, place an order, unit price, sample, quantity, quality, in bulk, raw material, warehouse, deliver, import, export, inventory, out of stock, shipment, factory, manufacture, inspect, lead time, logistics, supply chain]
  - title: 财务与报销
    headwords: [budget, cost, profit, invoice, accountant, reimburse, revenue, expense, tax, expense claim, bank transfer, cash flow, payment, receipt, loan, over budget, cut back, break even, invest, financial, debt, cost-effective, audit, investor]
  - title: 出差与接待
    headwords: [visitor, reception, accommodation, business trip, business card, shake hands, reservation, flight, destination, small talk, break the ice, in person, exhibition, seminar, delegation, take a seat, on site, networking, accompany, interpreter, venue, counterpart, hospitality, etiquette]
  - title: 薪酬与休假
    headwords: [salary, wage, bonus, payday, payslip, pay rise, income, overtime, pension, allowance, working hours, day off, insurance, vacation, flexible, annual leave, sick leave, maternity leave, stress, earn, subsidy, work from home, work-life balance, burnout]
  - title: 绩效与发展
    headwords: [performance, evaluate, target, performance review, KPI, one-on-one, achieve, reward, promote, well done, constructive, room for improvement, potential, professional, motivate, proactive, productivity, promotion, workshop, resign, retire, career path, lay off, notice period]
