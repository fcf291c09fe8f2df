title: 大学四级词汇
level: B2
premium: true
units:
  - title: 校园学习 1
    headwords: [reading, learning, learned, teaching, academy, elementary, faculty, margin, examination, acquisition, assignment, admission, mathematics, ink, intensive, intermediate, semester, tuition, scholar, correction, educate, optional]
  - title: 情绪感受 1
    headwords: [favorite, emotional, dumb, happiness, horror, revenge, surprising, terror, jealous, uncomfortable, excitement, sadly, beloved, torture, rage, laughter, miserable, unhappy, hatred, enthusiasm, furious]
  - title: 工作职业 1
    headwords: [union, scheme, personnel, employment, deputy, employee, approval, successfully, assist, efficiency, feedback, preparation, scope, requirement, productive, employer, implement, workshop, skilled, accomplish]
  - title: 旅行交通 1
    headwords: [van, turning, aircraft, transportation, highway, auto, trail, arrival, deck, landing, forth, resort, fleet, railroad, terminal, jet, vessel, reception, safely, curve, helicopter, attraction]
  - title: 思考认知 1
    headwords: [self, analysis, realize, understanding, intelligence, possibility, perspective, unknown, recognize, mystery, spiritual, associate, logic, alert, unlikely, intellectual, consideration, psychological, concentration, imagination, confusion]
  - title: 健康医疗 1
    headwords: [dying, drunk, recovery, depression, painful, mask, dose, bacteria, deadly, strain, protective, heal, fatal, beneficial, tire, vitamin, acute, injection, hazard, lame, unconscious]
  - title: 技术工程 1
    headwords: [program, code, engineering, technical, advanced, user, maintenance, cable, automatically, audio, gear, electrical, mechanical, transmission, manual, hardware, framework, pump, operational, radar, laser, wireless, electronics]
  - title: 性格品质 1
    headwords: [evil, willing, vice, behavior, grace, confident, aggressive, sacrifice, bold, loyal, humor, weakness, loyalty, determination, keen, goodness, selfish, faithful, hostile]
  - title: 社会生活 1
    headwords: [media, federal, organization, congress, status, parliament, democratic, presence, governor, republican, liberal, ministry, mayor, assembly, independence, favor, revolution, empire, Soviet, commander, democracy, poverty]
  - title: 饮食烹饪 1
    headwords: [sauce, cherry, hunger, cafe, tender, dairy, dip, soda, tin, liquor, berry, stir, blend, feast, grind, gum, bake, lime, rotten]
  - title: 发展变化 1
    headwords: [growth, transfer, improvement, reduction, increasingly, reverse, rapidly, radical, conversion, transformation, substitute, revolutionary, retain, eliminate, separation, variable, resume, convert, static]
  - title: 自然天地 1
    headwords: [existence, bush, blast, stem, summit, gulf, sandy, chill, yield, sunshine, ash, beam, ridge, pine, ore, cliff, bud, reed, flame, horizon, tide, echo, sunset, peninsula]
  - title: 语言交流 1
    headwords: [writing, okay, statement, clearly, Spanish, command, argument, index, expression, swear, criticism, heading, Latin, explanation, translation, define, stroke, oral, usage]
  - title: 经济商务 1
    headwords: [production, management, stock, commission, executive, economy, agent, industrial, revenue, corporation, competitive, exclusive, retail, gross, strategic, economics, commerce, headquarters, invest, fortune, carrier, venture]
  - title: 居家生活 1
    headwords: [storage, cabinet, residence, utility, garage, dirt, shed, heating, soap, layout, bucket, laundry, wipe, lawn, pillow, jar, rack, landlord, upstairs, tub, porch, mat, lid, flush, tenant, balcony, tray]
  - title: 性质特征 1
    headwords: [leading, seriously, easily, directly, effective, broken, actual, powerful, prime, golden, properly, obvious, giant, unable, combination, perfectly, extreme, reasonable, importance, absolute, attractive, closely]
  - title: 科学探索 1
    headwords: [statistics, formation, formula, evolution, crystal, gene, genetic, density, laboratory, experimental, parallel, copper, accuracy, fluid, explosion, compound, classification, magnetic, reflection, preliminary, statistical, observation, mechanics]
  - title: 人物身份 1
    headwords: [married, owner, mate, childhood, reporter, reader, priest, lover, veteran, companion, darling, widow, intimate, infant, bachelor, scout, messenger, observer, shepherd]
  - title: 动作行为 1
    headwords: [split, rid, chase, capture, suck, spin, removal, bang, punch, seal, pat, twist, snap, resist, spray, crush, embrace, scratch, burst, lean, retreat, grip]
  - title: 文学艺术 1
    headwords: [color, pop, edition, ending, painting, drawing, singer, musical, publication, architecture, craft, classical, photograph, portrait, artistic, exhibit, tragedy, drum, rhythm]
  - title: 时间顺序 1
    headwords: [following, due, beginning, generally, opening, previously, suddenly, slowly, normally, ultimate, immediate, regularly, shortly, rarely, newly, lately, lifetime, occasionally]
  - title: 生态环境
    headwords: [protection, marine, survival, destruction, filter, tropical, dam, dump, disposal, discharge, petroleum, reservoir, destructive, atmospheric, exploit, reliance, surroundings, utilize, extinct, dispose, fertilizer, conserve, inhabit, emit, purify, submerge]
  - title: 地点方位 1
    headwords: [Italian, lane, interior, worldwide, neighborhood, Greek, chamber, avenue, rear, mill, pit, outer, tunnel, Swiss, paradise, southeast, northwest, cabin, booth, southwest, northeast, Mediterranean, barn, mainland, elevator, locate, underneath]
  - title: 法律规则 1
    headwords: [senate, criminal, investigation, supreme, grant, jail, legislation, gang, permission, settlement, jury, ownership, valid, regulation, divorce, consent, rob, punishment, treaty, dispute, prisoner, raid, trace, identification, strictly]
  - title: 购物消费
    headwords: [brand, shopping, payment, selection, delivery, consumer, counter, tag, complaint, penny, convenience, seller, outlet, cart, bargain, costly, catalog, necessity, queue, accessory, faulty, economical, inexpensive, postage, parlor, shilling, grocer, shopkeeper]
  - title: 数量程度 1
    headwords: [entire, completely, additional, highly, scale, relatively, numerous, approximately, largely, mainly, widely, heavily, portion, equivalent, fairly, extensive, ratio, roughly, greatly, partly, sole, moderate]
  - title: 历史文化 1
    headwords: [lord, hell, Christian, holy, religious, remains, religion, historical, Jewish, heaven, crown, Roman, convention, universal, angel, legend, prayer, ghost, ceremony, funeral, sin, fate]
  - title: 体育运动
    headwords: [pitch, cricket, glory, outdoor, rival, runner, indoor, rider, triumph, whistle, saddle, victorious, canoe, shot, vigorous, glide, racket, gymnasium, sportsman, pastime]
  - title: 物品材料 1
    headwords: [frame, crack, rail, layer, bench, sword, hook, strip, wooden, shield, loop, pin, powder, screw, bullet, bronze, blade, rifle, barrel, bubble, hammer]
  - title: 人体与姿态 1
    headwords: [physical, appearance, naked, tongue, palm, flesh, nerve, liver, lip, toe, pulse, thumb, tan, chin, swallow, spit, heel]
  - title: 动物世界 1
    headwords: [shell, bull, beast, spider, rat, horn, breed, fur, fierce, owl, goose, swan, livestock, hawk, sting, crow, herd, worm]
  - title: 服装穿戴 1
    headwords: [pants, clothing, thread, casual, patch, helmet, sleeve, necklace, lace, dye, ribbon, strap, velvet, textile, perfume, gown, vest]
  - title: 性质特征 2
    headwords: [principal, exact, rough, stable, naturally, impressive, strongly, ridiculous, violent, gray, badly, prominent, apparent, disorder, steady, peaceful, dependent, acceptable, unexpected, useless, nasty, significance, bare]
  - title: 衔接与语法词 1
    headwords: [particularly, truly, possibly, connection, basically, unfortunately, latter, surely, "i.e.", meanwhile, primarily, necessarily, respectively, sake, exception, via, provided, regarding, besides, unlike, whoever, whereas, whilst, ought, concerning, amongst]
  - title: 情绪感受 2
    headwords: [delight, tense, sigh, distress, bore, gratitude, affection, dislike, sadness, despair, temper, reluctant, warmth, unpleasant, hopeful, contempt, thrill, temptation, hopeless, helpless, dread, disgust]
  - title: 性格品质 2
    headwords: [charming, tolerance, modest, liar, possess, kindness, wicked, honesty, sensible, conscience, wit, readily, stern, foolish, heroic, sincere, thoughtful, naughty, endure, sympathetic]
  - title: 社会生活 2
    headwords: [lieutenant, establishment, colonel, bureau, poll, fame, contribute, progressive, slave, relation, collective, mutual, equality, neutral, naval, burden, invasion, pension, unity, slavery, privilege, scandal]
  - title: 语言交流 2
    headwords: [interpretation, nonsense, apologize, inform, editorial, disagree, recommendation, hint, assure, beg, apology, headline, Portuguese, spelling, insult, conjunction, gesture, farewell, yell]
  - title: 科学探索 2
    headwords: [vacuum, rotation, optical, detection, graph, mathematical, voltage, equation, axis, mercury, theoretical, aluminum, precision, resistant, atomic, explosive, synthetic, float, researcher, velocity, sphere, particle, cube]
  - title: 动作行为 2
    headwords: [smash, drain, slam, insert, dash, rub, squeeze, leap, pierce, glance, toss, trim, interfere, thrust, splash, spill, creep, flee, glimpse, distribute, stab, exclude]
  - title: 数量程度 2
    headwords: [segment, virtually, considerable, slight, excess, bulk, practically, partially, endless, partial, infinite, vertical, pile, intensity, mere, excessive, handful, proportion, diameter, tremendous, adequate, stack]
  - title: 性质特征 3
    headwords: [unnecessary, mysterious, harsh, alike, precise, unfortunate, promising, severely, invisible, comparable, inevitable, glorious, merit, separately, gently, freely, elaborate, magnificent, transparent, specially, crude, indirect, evident]
  - title: 工作职业 2
    headwords: [cope, resignation, keeper, arrange, propose, colleague, organize, execute, overtime, competent, recruit, consult, maid, correspondent, coordinate, barber, carpenter, undertake, notify, feasible]
  - title: 旅行交通 2
    headwords: [lodge, inn, navigation, accommodate, anchor, dock, bicycle, porter, harbour, wreck, brake, collision, reservation, automobile, fare, airplane, shuttle, wagon, voyage, carriage, gasoline, luggage]
  - title: 思考认知 2
    headwords: [conscious, notion, consciousness, pursuit, distinction, outlook, rational, realm, indication, ignorant, deliberately, uncertain, curiosity, puzzle, illusion, sober, likelihood, vague, instinct, judgement, analyze, deliberate]
  - title: 技术工程 2
    headwords: [structural, aviation, lens, installation, install, receiver, scan, sophisticated, pipeline, gauge, telegraph, construct, portable, generator, dial, crane, paste, submarine, automation, tractor, spacecraft, auxiliary, microphone, recorder]
  - title: 发展变化 2
    headwords: [alter, melt, elimination, halt, sharply, regulate, fade, steadily, decay, spoil, undergo, modify, render, thrive, shrink, renew, downward, upward, reinforce]
  - title: 自然天地 2
    headwords: [spark, steep, straw, bloom, altitude, glow, hay, slope, moisture, breeze, sunlight, swamp, violet, daylight, sunrise, drift, scent, transplant, hedge, brook, vine, shady, rot, blaze]
  - title: 时间顺序 2
    headwords: [commonly, sequence, dawn, frequent, instantly, continuous, repeatedly, overnight, sometime, swift, occasional, permanently, span, meantime, pause, succession, yearly, prompt, successive]
  - title: 物品材料 2
    headwords: [stake, rod, pearl, banner, brass, dot, bolt, ladder, container, cannon, pad, whip, timber, roller, cord, marble, cement, pistol, wax, sack, torch]
  - title: 性质特征 4
    headwords: [dense, oval, fortunate, handy, circular, lightly, hollow, dull, incorrect, reliability, terrific, horizontal, unstable, desirable, favorable, obscure, arbitrary, accidental, worthless, inferior, sticky, definite, faint]
  - title: 情绪感受 3
    headwords: [weary, cheerful, restless, agony, fearful, offend, discourage, jolly, hateful, nuisance, despise, unbearable, rejoice, uneasy, indifferent, mourn, embarrass, joyful, gloomy, moan, repent]
  - title: 性格品质 3
    headwords: [cautious, deed, vain, vanity, childish, respectful, spontaneous, unwilling, daring, coward, honourable, earnest, manly, accustomed, restraint, gracious, impatient, persist, boast]
  - title: 社会生活 3
    headwords: [unfair, acceptance, compromise, provision, invitation, colony, throne, surrender, rebel, reign, immigrant, elect, interference, rebellion, delegation, unite, accord, communism, conquer, conquest, revolt, salute]
  - title: 语言交流 3
    headwords: [disclose, refusal, convey, objection, singular, verb, slogan, alphabet, emphasize, greeting, mute, remark, criticize, noun, congratulate, dictate, plural, interpreter, dialect]
  - title: 科学探索 3
    headwords: [electron, evolve, apparatus, algebra, nitrogen, calculation, geology, rust, aluminium, acceleration, magnet, radioactive, atom, specimen, purity, molecule, reproduce, alloy, organism, vibration, inventor, nucleus, rotate]
  - title: 动作行为 3
    headwords: [lick, crawl, pinch, bind, coil, disguise, gaze, retrieve, lag, sway, assemble, poke, undo, penetrate, conceal, curl, erect, descend, plunge, stumble, tumble, scrape]
  - title: 数量程度 3
    headwords: [measurement, supplement, width, probability, fraction, bundle, triangle, acre, exceed, metric, immense, radius, utter, wholly, ounce, sufficiently, abundant, insufficient, gallon, thickness, cubic, minus]
  - title: 校园学习 2
    headwords: [nursery, systematic, undergraduate, quiz, tick, comparative, textbook, seminar, tutor, dorm, calculator, practise, beginner, repetition, enroll, arithmetic, instruct, expel, headmaster, skim, underline, dictation, retell]
  - title: 健康医疗 2
    headwords: [stiff, fatigue, sickness, nap, remedy, exhaust, relieve, drown, swell, thirst, isolate, starvation, exhaustion, precaution, prescribe, infect, injure, thermometer, feeble, germ, bruise]
  - title: 饮食烹饪 2
    headwords: [peel, peach, chop, ingredient, crust, vinegar, whisky, soak, waiter, pea, brandy, loaf, stale, sprinkle, melon, speciality, mouthful, refreshment, turnip, radish]
  - title: 经济商务 2
    headwords: [signature, inquiry, deposit, manufacturer, wealthy, cargo, merchant, profitable, freight, quarterly, manufacture, prosperity, leverage, verify, surplus, specify, expenditure, prosperous, subsidy, cheque, insure, industrialize]
  - title: 居家生活 2
    headwords: [dwelling, rug, razor, stove, mug, bulb, refrigerator, cellar, sponge, staircase, cushion, shampoo, rag, chimney, plaster, comb, stool, living-room, broom, appliance, ornament, quilt, bathe, furnish, pane, landlady, whitewash]
  - title: 人物身份 2
    headwords: [sailor, peasant, youthful, orphan, Mister, acquaintance, comrade, listener, surname, father-in-law, foreigner, Englishman, housewife, youngster, seaman, beggar, throng, inhabitant, Pole, mistress]
  - title: 文学艺术 2
    headwords: [sketch, orchestra, canvas, critic, painter, illustration, applause, entertain, masterpiece, conductor, puppet, photographic, cue, rehearsal, autobiography, spectacle, trumpet, heroine, weave, well-known]
  - title: 地点方位 2
    headwords: [overhead, refuge, exterior, ditch, midst, corridor, farther, hut, upwards, upright, plantation, outdoors, pavement, storey, indoors, sideways, Arabian, upside-down, inward, westward, pave, Oceania, outwards, seaport, lavatory, Polish, outskirt]
  - title: 法律规则 2
    headwords: [applicable, suspicious, obligation, licence, suspicion, robbery, enforce, impose, liable, heir, thief, treason, statute, obey, murderer, confess, restriction, condemn, forbid, adhere, inherit, uncover, unjust, robber, oblige, imprison]
  - title: 历史文化 2
    headwords: [grave, devil, worship, sacred, parade, miracle, tribe, curse, civilization, cathedral, monument, tomb, mortal, oriental, philosopher, procession, solemn, originate, wreath, civilize, God, bible, Saint]
  - title: 人体与姿态 2
    headwords: [elbow, scar, limb, haircut, rib, slender, brow, gasp, shrug, eyesight, frown, pant, stoop, yawn, bosom, shiver, tremble, aural]
  - title: 动物世界 2
    headwords: [captive, roar, flock, squirrel, feather, hare, donkey, pigeon, claw, tame, paw, sparrow, ox, swarm, zebra, shear, tortoise, brood, cock]
  - title: 服装穿戴 2
    headwords: [stain, veil, knit, fashionable, stitch, linen, cloak, waterproof, tuck, robe, stripe, stocking, nylon, slipper, overcoat, clothe, woollen]
  - title: 性质特征 5
    headwords: [foremost, softly, simplicity, unusually, noticeable, infamous, resemble, disadvantage, limitation, irregular, moist, durable, defect, smoothly, peculiar, needless, unlucky, dim, slippery, rusty, muddy, elastic, satisfactory]
  - title: 工作职业 3
    headwords: [obstacle, undertaking, idle, technician, appoint, intern, inspect, fax, announcer, miner, fulfil, collaborate, tedious, gardener, inefficient, fruitful, specialize, skillful, workman, typist]
  - title: 旅行交通 3
    headwords: [vacant, liner, baggage, compass, steer, honeymoon, scenery, depart, motel, tyre, locomotive, tram, steward, orient, steamer, excursion, overtake, lorry, aeroplane, sightseeing, stewardess, waggon]
  - title: 思考认知 3
    headwords: [certainty, probable, neglect, imaginary, attribute, intentional, confuse, spur, standpoint, viewpoint, implication, overlook, doubtful, contradiction, mislead, devise, misunderstand, incline, disapprove, deduce, ascribe, recollect]
  - title: 技术工程 3
    headwords: [harness, transmit, withstand, lever, turbine, furnace, rotary, telegram, semiconductor, disable, equip, horsepower, compute, cassette, transformer, spaceship, weld, transistor, amplify, videotape, compress, loudspeaker, lubricate, microcomputer]
  - title: 发展变化 3
    headwords: [gradual, accelerate, flourish, harden, weaken, accumulate, simplify, vanish, lessen, lighten, complicate, widen, brighten, cripple, enlarge, deepen, hasten, quicken, stiffen, accustom]
  - title: 自然天地 3
    headwords: [flare, fertile, blossom, meadow, drip, poisonous, glitter, puff, waterfall, reap, dew, humid, thorn, stormy, torrent, cultivate, hillside, sparkle, pebble, stony, twinkle, plough, snowstorm, bough, ripen]
  - title: 时间顺序 3
    headwords: [occurrence, interval, preceding, presently, await, beforehand, up to date, up-to-date, overdue, timetable, dusk, outset, indefinite, fortnight, haste, midday, interruption, continual, springtime]
  - title: 物品材料 3
    headwords: [knot, spear, reel, jewel, pillar, lumber, fragment, knob, slit, mould, rake, rein, ax, spade, wreckage, typewriter, brim, trifle, pail, bristle, saw]
  - title: 衔接与语法词 2
    headwords: [similarly, exclusively, furthermore, solely, accordance, corresponding, purely, surprisingly, presumably, likewise, spite, thereby, namely, accordingly, whatsoever, consequently, undoubtedly, secondly, owing, conversely, doubtless, thirdly, wherever, whichever, oneself, lest]
  - title: 情绪感受 4
    headwords: [grieve, intimidate, excite, bitterly, zeal, sob, restrain, tempt, amaze, scorn, groan, frighten, sympathize, frustrate, arouse, indignant, vex, shriek, startle, displease, gay, dissatisfy]
  - title: 性格品质 4
    headwords: [cunning, clumsy, brute, betray, sly, deceive, considerate, attentive, hasty, timid, deceit, diligent, habitual, cordial, unkind, zealous, punctual, dishonour, shortcoming, pacific]
  - title: 社会生活 4
    headwords: [delegate, troop, traitor, govern, invade, famine, Marxist, hardship, prevail, evacuate, turbulent, statesman, affluent, proclaim, slum, liberate, materialism, oppress, immigrate, world-wide, Conservative, sexual, negro]
  - title: 语言交流 4
    headwords: [derive, quotation, dialog, preface, compile, rumour, grammatical, adjective, quarrel, summarize, exaggerate, pronoun, refute, omit, reproach, exclaim, scold, mutter, preposition, adverb]
  - title: 科学探索 4
    headwords: [optics, dissolve, wavelength, soluble, inverse, physicist, classify, relativity, volt, refine, gunpowder, circumference, sulphur, circulate, vibrate, vapour, evaporate, radiate, gaseous, radioactivity, condense, ampere, systematical, reflexion]
  - title: 动作行为 4
    headwords: [peep, scatter, discard, loosen, glare, exert, imitate, compel, unload, kneel, tramp, sharpen, pluck, rouse, clasp, fasten, whirl, confine, expend, enclose, waken, footstep]
  - title: 数量程度 4
    headwords: [lump, pint, approximate, scarce, utmost, proportional, heap, comparatively, multiply, breadth, liter, awfully, plentiful, exceedingly, scarcely, measurable, fahrenheit, kilometer, subtract, kilogram, quart, centigrade]
  - title: 性质特征 6
    headwords: [superficial, favourable, marvelous, insignificant, outward, so-called, preferable, orderly, coarse, troublesome, graceful, mechanically, indispensable, characterize, brittle, unsuitable, advisable, brisk, unsatisfactory, odour, vitally, practicable, queer]
  - title: 高中复习：工作职业 1
    headwords: [department, staff, career, professional, conference, construction, opportunity, successful, administration, mission, application, target, apply, chairman, leadership, failure, assistant, joint]
  - title: 高中复习：思考认知 1
    headwords: [decision, approach, reality, solution, soul, basis, memory, option, bet, concept, strategy, core, alternative, factor, determine, resolution, assume, detail, identify]
  - title: 高中复习：社会生活 1
    headwords: [national, political, issue, military, policy, official, council, election, minister, committee, association, campaign, leader, battle, politics, freedom, royal, domestic, candidate, identity]
  - title: 高中复习：语言交流 1
    headwords: [title, response, content, contact, claim, comment, journal, request, description, discussion, communication, chapter, debate, blame, draft, definition, admit, tip, respond]
  - title: 高中复习：性质特征 1
    headwords: [major, type, chief, super, missing, specific, particular, sort, significant, grand, complex, critical, feature, rare, tough, unique, beauty, useful, appropriate, secure, pure, minor, essential, relevant, typical]
  - title: 高中复习：动作行为 1
    headwords: [release, movement, exchange, attempt, handle, prevent, cast, roll, remove, ensure, strike, maintain, escape, struggle, seek, conduct, ignore, rescue, defend, mount, select]
  - title: 高中复习：数量程度 1
    headwords: [series, further, rate, amount, range, various, figure, percent, limited, addition, section, extra, majority, multiple, lack, overall, mass, division, distance, plus]
  - title: 高中复习：校园学习 1
    headwords: [senior, professor, foundation, reference, register, academic, error, contest, secondary, campus, monitor, absence, guidance, composition, certificate]
  - title: 高中复习：情绪感受 1
    headwords: [faith, lucky, appreciate, reaction, appeal, concern, desire, upset, guilty, relief, anxiety, mood, passion, romantic, anger, comfort, grateful, ease, desperate, awkward]
  - title: 高中复习：技术工程 1
    headwords: [system, data, version, access, network, link, equipment, engine, function, software, file, launch, device, mode, signal, switch, panel]
  - title: 高中复习：性格品质 1
    headwords: [potential, stupid, independent, frank, responsibility, fault, capable, deserve, attitude, personality, sensitive, moral, commitment, initiative, dynamic, dare, reliable, mature]
  - title: 高中复习：发展变化 1
    headwords: [process, lower, impact, damage, gain, advance, affect, replace, tend, shift, promote, expansion, destroy, trend, occur, extension, dramatic, boost, decline, expand, outcome, extend]
  - title: 高中复习：动物与自然 1
    headwords: [natural, species, exist, bay, valley, ray, flow, stream, branch, peak, flash, shadow, root, seed, log, shore, weed, cave, shade, creature, cattle, crop, mud]
  - title: 高中复习：科学探索 1
    headwords: [theory, trial, cell, finding, structure, metal, institute, solid, nuclear, scientific, motion, chemical, carbon, sample, solar, steam, chart, element, acid, discovery, liquid]
  - title: 高中复习：文学艺术 1
    headwords: [performance, episode, scene, collection, author, image, channel, setting, audience, writer, display, theme, entertainment, plot, pattern, comedy]
  - title: 高中复习：时间顺序 1
    headwords: [former, current, finally, original, recently, previous, immediately, regular, annual, eventually, prior, initial, session, schedule, phase, permanent, ultimately, weekly, frequently, constant]
  - title: 高中复习：地点方位 1
    headwords: [site, county, base, India, district, region, German, France, Africa, Indian, Germany, spot, location, northern, southern, African, eastern, apart, edge, zone, upper, path, border, entry, internal, urban, territory]
  - title: 高中复习：法律规则 1
    headwords: [court, security, evidence, property, legal, justice, civil, crime, murder, authority, prison, violence, proof, illegal, abuse, victim]
  - title: 高中复习：工作职业 2
    headwords: [labour, editor, quit, document, appointment, earn, proposal, wage, procedure, efficient, priority, hire, confirm, journalist, achievement, salary, reward, operator, submit]
  - title: 高中复习：思考认知 2
    headwords: [fantasy, comparison, belief, contrast, aspect, recall, conclusion, regard, objective, impression, principle, intention, genius, wisdom, intelligent, relate, insight, resolve, logical]
  - title: 高中复习：社会生活 2
    headwords: [conflict, kingdom, crisis, bomb, republic, represent, representative, navy, premier, reform, defence, reputation, recognition, establish, protest, rank, welfare, behalf, institution, contribution]
  - title: 高中复习：语言交流 2
    headwords: [introduction, quote, topic, tone, speaker, silence, refer, reveal, summary, indicate, deny, column, phrase, convince, announce, complain, emphasis, acknowledge, accent]
  - title: 高中复习：性质特征 2
    headwords: [accurate, severe, brilliant, broad, valuable, outstanding, practical, sharp, consistent, complicated, bound, loose, superior, unusual, horrible, concrete, ideal, plain, odd, ordinary, decent, visible, intense, suitable, vital]
  - title: 高中复习：动作行为 2
    headwords: [participate, obtain, engage, stretch, tear, swing, pretend, bite, slide, bow, drag, involve, slip, overcome, pursue, encounter, gather, sink, wrap, attract, adopt]
  - title: 高中复习：数量程度 2
    headwords: [mostly, length, volume, billion, slightly, variety, massive, capacity, limit, minimum, measure, equal, maximum, load, bunch, depth, somewhat, contain, inch, vast]
  - title: 高中复习：旅行交通
    headwords: [direction, vehicle, port, crew, transport, route, platform, reserve, crash, adventure, overseas, destination, departure, aboard, accommodation, subway, airline, sail, visitor, petrol, wander]
  - title: 高中复习：健康医疗
    headwords: [treatment, operation, drug, mental, injury, surgery, resistance, protein, exposure, cure, recover, tobacco, examine, physician, surgeon, poison, ambulance, cigarette, headache, harmful, choke, digest, sleepy, fibre, refresh, starve]
  - title: 高中复习：饮食烹饪
    headwords: [wine, cream, alcohol, turkey, raw, organic, pan, bitter, grain, jam, nut, wheat, slice, flour, toast, fry, sour, appetite, roast, sausage, flavour, ripe, chew, mushroom, pudding, ice-cream, canteen]
  - title: 高中复习：经济商务
    headwords: [tax, economic, financial, income, insurance, contract, commercial, agency, demand, investment, fund, supply, firm, profit, debt, loan, finance, distribution, output, export, import, sponsor, advertisement, advertise]
  - title: 高中复习：居家生活
    headwords: [estate, rent, roof, household, dust, settle, tissue, furniture, fence, ceiling, carpet, leak, basin, blanket, cottage, neat, towel, curtain, drawer, downstairs, kettle, vase, cupboard, decorate, stair, saucer]
  - title: 高中复习：人物身份
    headwords: [guy, female, individual, marriage, male, generation, fellow, crowd, bond, resident, twin, favour, interaction, rely, stranger, elderly, teenager, servant, nephew, mankind, grandson, niece, accompany, granddaughter, sex, ancestor]
  - title: 高中复习：生态环境
    headwords: [source, global, fuel, threat, coal, atmosphere, resource, agriculture, consumption, conservation, pollution, preserve, garbage, threaten, sustain, drought, consume, greenhouse, smog]
  - title: 高中复习：服装与购物
    headwords: [available, charge, purchase, goods, saving, item, tight, deliver, fee, package, guarantee, label, leather, discount, luxury, expense, boot, owe, fabric, grocery, collar, cloth, purse, wool, salesman, tailor, used, sew, handkerchief]
  - title: 高中复习：历史文化
    headwords: [church, traditional, wedding, native, origin, philosophy, temple, formal, custom, memorial, pray, conventional, bless, primitive]
  - title: 高中复习：体育运动
    headwords: [player, track, competition, captain, stadium, cycle, golf, defeat, soccer, opponent, dive, recreation, bounce, leisure]
  - title: 高中复习：物品材料
    headwords: [stuff, bar, net, iron, steel, chain, tank, button, weapon, diamond, string, sheet, possession, tube, trap, clay, pipe, brick, rubber, arrow, needle, envelope, parcel]
  - title: 高中复习：人体与姿态
    headwords: [skin, strength, vision, sight, chest, bone, muscle, breast, breathe, nail, lap, organ, sweat, lung, beard, wrist, jaw, ankle, cheek, waist, fist, forehead, shave]
  - title: 高中复习：衔接与语法词
    headwords: [absolutely, definitely, thus, otherwise, obviously, indeed, extremely, instance, somehow, barely, regardless, hence, merely, nevertheless, respective, contrary, moreover, fortunately, anyhow, despite, throughout, beyond, onto, toward, beneath]
  - title: 高中复习：校园学习 2
    headwords: [discipline, essay, demonstrate, scholarship, lecture, blank, acquire, drill, assess, geometry, librarian, comprehension, revise, cafeteria, recite, dormitory]
  - title: 高中复习：情绪感受 2
    headwords: [forgive, tension, pleasant, emotion, satisfaction, preference, anxious, ashamed, eager, sympathy, inspire, impress, fond, envy, merry, sorrow, weep, amuse, depress, astonish]
  - title: 高中复习：技术工程 2
    headwords: [motor, battery, technique, circuit, wire, electricity, automatic, input, satellite, virtual, component, artificial, delete, missile, plug, tablet, invention, disk]
  - title: 高中复习：性格品质 2
    headwords: [rude, mercy, noble, patience, generous, gentle, cruel, humble, passive, virtue, ambition, optimistic, enthusiastic, tolerate, greedy, humorous, devote, pessimistic]
  - title: 高中复习：发展变化 2
    headwords: [ruin, enable, vary, gradually, restore, collapse, decrease, combine, disappear, variation, consequence, adjust, enhance, transform, strengthen, cease, adapt, tendency, arise, emerge, explode, integrate, suspend]
  - title: 高中复习：动物与自然 2
    headwords: [cage, jungle, deer, mild, forecast, nest, trunk, harvest, lamb, goat, pond, frost, frog, bark, hatch, volcano, rainy, mist, camel, mosquito, typhoon, being, snowy, sow]
  - title: 高中复习：科学探索 2
    headwords: [reflect, angle, experiment, radiation, oxygen, substance, generate, gravity, mixture, phenomenon, observe, detect, orbit, hydrogen, diagram, absorb, lunar, telescope, friction, chemist, microscope, radium]
  - title: 高中复习：文学艺术 2
    headwords: [visual, gallery, trick, fiction, poetry, broadcast, exhibition, literary, jazz, tale, tune, highlight, statue, musician, compose, carve]
  - title: 高中复习：时间顺序 2
    headwords: [decade, brief, monthly, BC, contemporary, temporary, delay, subsequent, pace, occasion, routine, frequency, instant, eve, midnight, urgent, duration, nowadays, afterward, postpone]
  - title: 高中复习：地点方位 2
    headwords: [facility, aside, rural, nearby, external, inner, province, gap, elsewhere, castle, remote, nowhere, Atlantic, entrance, exit, globe, shelter, canal, distant, boundary, continent, frontier, neighbourhood, fountain, suburb, surround, backward]
  - title: 高中复习：法律规则 2
    headwords: [constitution, ban, arrest, incident, license, witness, suspect, innocent, commit, investigate, permit, clue, restrict, accuse, prohibit, entitle]
  - title: 高中复习：工作职业 3
    headwords: [specialist, arrangement, occupation, qualify, inspection, profession, prospect, architect, retire, clerk, resign, employ, dismiss, mechanic, butcher, assign, applicant, living, fisherman]
  - title: 高中复习：思考认知 3
    headwords: [abstract, justify, intend, approve, predict, concentrate, assumption, evaluate, expectation, motive, conclude, distinguish, hesitate, anticipate, perceive, stimulate, motivate, analyse, infer]
  - title: 高中复习：社会生活 3
    headwords: [liberty, communist, discrimination, racial, affair, chaos, spy, civilian, socialist, advocate, politician, barrier, harmony, influential, oppose, liberation, dominate, prejudice, nationality, circumstance]
  - title: 高中复习：语言交流 3
    headwords: [urge, declare, insist, outline, clarify, imply, persuade, vocabulary, interpret, whisper, illustrate, interrupt, handwriting, fluent, pronunciation, correspond, riddle, inquire, idiom]
  - title: 高中复习：性质特征 3
    headwords: [genuine, comprehensive, extraordinary, fancy, fundamental, precious, difficulty, stability, remarkable, distinct, worthy, crucial, diverse, identical, flexible, shallow, differ, delicate, thorough, splendid, rigid, vivid, worthwhile, abnormal, noisy, damp]
  - title: 高中复习：动作行为 3
    headwords: [proceed, react, scream, bend, pose, fold, withdraw, reject, abandon, expose, grasp, occupy, stare, bury, seize, attach, fetch, attain, disturb, clap, means]
  - title: 高中复习：数量程度 3
    headwords: [percentage, extent, minority, dozen, sum, substantial, sufficient, estimate, enormous, widespread, altogether, quantity, dimension, consist, shortage, calculate, comprise, millimetre, centimetre, gramme]
  - title: 基础复习：工作与商务 1
    headwords: [found, business, experience, project, account, lead, industry, value, trade, loss, success, product, challenge, interview, budget, produce]
  - title: 基础复习：身体与健康 1
    headwords: [death, sense, medical, blood, voice, risk, pain, safety, brain, hurt, cancer, disease, condition, balance, alive, aid, emergency, accident, weak, temperature, neck, danger, diet, X-ray]
  - title: 基础复习：性格品质 1
    headwords: [character, serious, respect, positive, ability, active, effort, responsible, smart, negative, spirit, patient, honest, confidence, creative, manner]
  - title: 基础复习：社会与法律 1
    headwords: [state, public, government, war, law, president, social, international, community, police, private, event, king, society, vote, situation, army, officer, peace, population]
  - title: 基础复习：饮食烹饪 1
    headwords: [oil, fresh, taste, salt, cheese, cake, chocolate, butter, honey, delicious, candy, pie, corn, salad, soup, pepper]
  - title: 基础复习：自然与环境 1
    headwords: [energy, rock, cold, island, nature, beach, protect, environment, coast, rose, waste, stone, wood, climate, ocean, forest, storm]
  - title: 基础复习：语言交流 1
    headwords: [article, message, secret, explain, advice, speech, promise, joke, express, recommend, sentence, describe, reply, repeat, argue]
  - title: 基础复习：性质特征 1
    headwords: [real, general, pretty, special, main, common, quality, safe, huge, standard, funny, difference, normal, fair, worst, direct, basic, worse, wonderful, benefit, dangerous]
  - title: 基础复习：动作行为 1
    headwords: [hit, deal, action, fight, share, press, provide, follow, step, add, attack, kill, offer, cross, drop, touch, avoid, accept, separate]
  - title: 基础复习：文化与艺术 1
    headwords: [act, art, design, movie, role, director, stage, popular, culture, create, band, Christmas, award, artist, background, magic, magazine, classic, festival, drama]
  - title: 基础复习：校园学习
    headwords: [course, history, university, education, term, club, test, review, mark, unit, primary, activity, correct, attend, graduate, junior, skill, cheat, absent, geography, ruler, playground, maths, notebook, chalk, classmate]
  - title: 基础复习：情绪感受
    headwords: [interest, feeling, trust, hate, crazy, pressure, fear, luck, proud, mad, stress, prefer, shame, joy, exciting, calm, pride, shock, nervous, regret, relax, lonely, scare, satisfy, admire, disappoint]
  - title: 基础复习：思考认知
    headwords: [thought, point, fact, chance, likely, certain, attention, choice, goal, truth, focus, consider, knowledge, judge, opinion, wonder, imagine, choose, dream, notice, doubt, purpose, method, aware, familiar, suppose, aim, compare, solve]
  - title: 基础复习：技术工程
    headwords: [video, control, phone, technology, internet, search, camera, mobile, screen, digital, electric, electronic, print, operate, connect, robot, keyboard]
  - title: 基础复习：发展变化
    headwords: [cause, happen, result, complete, increase, continue, effect, appear, remain, spread, rise, improve, influence, progress, reduce, rapid, cancel]
  - title: 基础复习：居家生活
    headwords: [fan, flat, apartment, bowl, yard, mess, bathroom, lock, shower, mirror, bath, clock, pot, toilet, tap, oven, lamp, fork, fridge, shelf, sweep, spoon, tidy]
  - title: 基础复习：科学探索
    headwords: [power, research, space, force, gas, material, heat, prove, planet, universe, lab, discover, physics, chemistry, explore, rocket, biology, scientist, invent]
  - title: 基础复习：人物身份
    headwords: [support, human, personal, couple, alone, relationship, born, kid, lady, master, partner, adult, birth, host, youth, treat, hero, relative, encourage, cousin, marry, invite, grandfather, handsome, gentleman, grandmother, elder, neighbour, madam, hostess]
  - title: 基础复习：时间顺序
    headwords: [later, final, period, daily, recent, century, forever, ancient, era, usual, everyday, "p.m.", sudden, calendar, seldom, weekday]
  - title: 基础复习：旅行与地点
    headwords: [top, area, local, position, view, central, sign, capital, tour, centre, reach, address, hall, traffic, square, bottom, camp, guide, anywhere, museum, pack, journey, truck, tower, vacation, passenger, tent, inside, opposite]
  - title: 基础复习：数量程度
    headwords: [part, less, whole, least, level, include, total, average, exactly, speed, degree, count, medium, mile, height, hardly, ton, divide, weigh, sixty, seventeen, eighteen, seventy, metre, eighty, nineteen, plenty]
  - title: 基础复习：体育运动
    headwords: [team, win, record, training, race, lose, coach, score, winner, shoot, victory, kick, pool, champion, prize, baseball, compete, medal, bat, climb, ski, athlete, cheer, chess, volleyball, skate, badminton]
  - title: 基础复习：物品材料
    headwords: [line, list, board, gold, model, gun, silver, stick, hole, row, tool, object, circle, wheel, tape, toy, alarm, treasure, rope, balloon, candle, glue, packet, scissors, kite]
  - title: 基础复习：动物世界
    headwords: [wild, fox, chicken, wing, hunt, pet, wolf, tail, mouse, tiger, lion, snake, duck, pig, cow, eagle, bee, elephant, monkey, rabbit, whale, butterfly, ant, insect, panda, hen]
  - title: 基础复习：服装与购物
    headwords: [bill, save, style, sale, cash, cent, fashion, suit, customer, afford, cap, pocket, belt, coat, cotton, uniform, pound, jacket, coin, wallet, jeans, sweater, glove, trousers, scarf, sock]
  - title: 基础复习：衔接与语法词
    headwords: [however, actually, probably, rather, especially, perhaps, anyway, therefore, depend, against, might, within, anyone, although, whatever, upon, towards, unless, whenever]
  - title: 基础复习：工作与商务 2
    headwords: [require, ad, boss, duty, task, achieve, expert, manage, pilot, wealth, engineer, succeed, farmer, cooperate, astronaut, fireman, postman]
  - title: 基础复习：身体与健康 2
    headwords: [burn, blind, breath, shoulder, finger, harm, suffer, stomach, virus, illness, asleep, knee, throat, wound, fever, awake, pale, pill, sore, deaf, flu, cough, bleed, ache]
  - title: 基础复习：性格品质 2
    headwords: [wise, curious, helpful, silly, brave, courage, fool, habit, lazy, strict, clever, shy, behave, characteristic, lively, humour, careless]
  - title: 基础复习：社会与法律 2
    headwords: [allow, rule, nation, queen, guard, prince, enemy, survey, lawyer, flag, princess, charity, steal, citizen, belong, honour, volunteer, emperor, voluntary, punish, socialism]
  - title: 基础复习：饮食烹饪 2
    headwords: [sandwich, lemon, bean, onion, tomato, boil, picnic, strawberry, grape, carrot, cabbage, pear, hamburger, biscuit, cucumber, porridge, mutton]
  - title: 基础复习：自然与环境 2
    headwords: [wave, survive, plastic, sand, soil, desert, disaster, flood, leaf, lightning, earthquake, thunder, freeze, rainbow, fog, rubbish, pollute]
  - title: 基础复习：语言交流 2
    headwords: [remind, introduce, spell, praise, communicate, grammar, instruction, advise, diary, paragraph, warn, translate, greet, pronounce, aloud, congratulation]
  - title: 基础复习：性质特征 2
    headwords: [advantage, impossible, excellent, shape, proper, terrible, soft, comfortable, "false", tiny, loud, pink, grey, thick, awful, silent, ugly, smooth, narrow, purple, convenient]
  - title: 基础复习：动作行为 2
    headwords: [enter, shut, fix, mix, feed, lay, hang, kiss, prepare, hide, tie, lift, rush, repair, refuse, collect, shake, pour, nod]
  - title: 基础复习：文化与艺术 2
    headwords: [perform, actor, talent, novel, literature, concert, theatre, paint, tradition, celebrate, actress, dragon, symbol, opera, instrument, poem, folk, poet, publish, violin, lantern]
