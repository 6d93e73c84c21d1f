/** Hand and power tools, their consumables, garden and safety gear. */
export const tools = `
desarmador = destornillador
desatornillador > desarmador, destornillador
desarmador de cruz, destornillador de cruz, desarmador phillips, desarmador de estrella, destornillador de estrella, destornillador phillips > desarmador cruz, desarmador phillips, destornillador cruz
desarmador de paleta > desarmador plano
desarmador electrico, desarmador inalambrico, atornillador > atornillador, destornillador inalambrico, destornillador electrico, taladro destornillador
phillips = cruz
flexometro = cinta metrica
cinta de medir, cinta medidora, huincha, metro, metro de medir, wincha > flexometro, cinta metrica, cinta larga
vernier, pie de rey > calibrador vernier, calibrador
nivel de gota, nivel de burbuja, nivel de mano > nivel aluminio, nivel
chocla, chalk line, reventon, tira lineas > tiralineas
hilo de albanil, hilo de reventon, canamo > hilo construccion, hilo albanil, piola
plomo de albanil > plomada
distanciometro, metro laser > medidor laser, medidor distancia
perico, llave perica, perica, llave inglesa, llave creciente, llave crescent, llave francesa, llave de perico > llave ajustable, llave perico
stilson, stillson, estilson, estilsen, steelson, llave stilson, llave stillson, llave estilson, llave de tubo, llave grifa > llave stilson, llave stillson, llave tubo
llave allen, allen, llave alen > llave allen, llave hexagonal
llave mixta > llave combinada
llave de boca, llave fija > llave espanola, llave combinada
llave de ojo > llave estrias, llave combinada
cruceta para llanta, llave de birlos, llave de llantas > llave cruz
trinquete, ratchet, rachet, carraca, chicharra > matraca
autocle > juego herramientas mecanico, autocle, juego dados
llave de torque, torcometro, llave dinamometrica > torquimetro
pinza = alicate
pinza perra, perras, pinza de perro, alicate de presion, vise grip > pinza presion
pinza mecanica, pinza de mecanico > pinza chofer
pinza de corte, alicate de corte > pinza corte diagonal, pinza corte
pinza de pico de loro, pico de loro > pinza extension
pinza ponchadora, ponchadora, crimpadora > pinza ponchadora, pinza ponchar, pinza terminales
pelacables, pelador de cable, pela cables > pinza pelacables, pinza pela cable, pelador cable
cizalla, corta candados, napoleon > cortapernos
martillo > martillo una, martillo
marro = mazo
almadana, almadena, combo de albanil, maceta de albanil > marro
martillo de goma, martillo de hule, mazo de goma > mazo hule, martillo hule, mazo goma
martillo de carpintero, martillo de oreja > martillo una
cortafrio, cortafierro > cincel corta frio, cincel
pata de cabra, pata de chiva, sacaclavos > barra una, barreta una, barreta
grifa > grifa, doblador varilla
amarrador > gancho amarrar, amarrador varillas
palustre, paleta de albanil > cuchara albanil
plana de albanil, talocha > llana, flota
escoplo > formon
garlopa > cepillo carpintero
sargento, prensa sargento > prensa barra, sargento, prensa
morsa, prensa de banco > tornillo banco
segueta > segueta bimetalica, segueta, arco segueta
sierra de mano, serrote > serrucho
cuter, cutter, exacto, estilete, trincheta > cutter, cuter, navaja
cortatubos = cortador de tubo
cortadora de piso, cortadora de azulejo, cortadora de loseta, cortaazulejo > cortador azulejo, cortadora azulejo, cortador loseta
cortavidrio > cortador vidrio
tijera de hojalatero, tijera para lamina > tijera hojalatero, tijera aviacion, tijera lamina
tarraja, terraja > tarraja, dado tarraja
macho de roscar > machuelo
engrampadora, grapadora > engrapadora
pistola de silicon > pistola calafateadora, pistola silicon
calafateadora > pistola calafateadora, pistola calafateo
taladro percutor, taladro de impacto, percutor > rotomartillo, taladro percutor
taladro > taladro, rotomartillo
taladro de pilas, taladro de bateria > taladro inalambrico, rotomartillo inalambrico
taladro de banco > taladro piso, taladro columna
rompedor, rompedora, demoledor, chipeador > martillo demoledor
esmeriladora = amoladora
esmeril > esmeriladora, esmeril
pulidor, pulidora, esmeril angular, radial, mini esmeril > esmeriladora, pulidora
disco de corte > disco corte metal, disco corte
caladora > sierra caladora
ingleteadora, ingletadora > sierra inglete
tronzadora > cortadora metales
rebajadora, fresadora, ruteadora > router
dremel, mototool, moto tool > herramienta rotativa, mototool, multiherramienta
pistola de impacto > llave impacto
pistola de aire caliente, decapador > pistola calor
compresor = compresora
karcher, lavadora a presion, hidro lavadora > hidrolavadora
planta de luz, planta electrica > generador
planta de soldar, maquina de soldar, planta para soldar > soldadora
trompo, mezcladora de cemento, mezcladora de concreto, hormigonera > revolvedora
bailarina > apisonador, compactador
soldadura 6013 > electrodo 6013
soldadura 7018 > electrodo 7018
varilla de soldar, soldadura electrica > electrodo
soldador de estano, soldador de lapiz > cautin
estano > soldadura estano, soldadura electronica, soldadura
mascara de soldar, casco de soldar > careta soldar, careta soldador
mecha > broca
broca de paleta, broca de espada > broca plana, broca manita
sacabocados, broca de copa, sierra de copa, cortacirculos, sierra perforadora > brocasierra, sacabocados
broca para pared, broca para muro, broca para cemento > broca concreto
broca para fierro, broca para acero > broca metal
mandril, chuck > broquero
disco flap, disco de lija laminado > disco laminado
escobillas > carbones
papel de lija > lija
tecle, diferencial, garrucha de cadena > polipasto
polea = garrucha
winch, winche > malacate
diablito, carrito de carga > diablo
patin hidraulico, transpaleta > patin traspaleta, patin
gato de botella > gato botella
torres para carro > torre, soporte auto
pasacorriente, cables para pasar corriente > cables pasa corriente
bomba de aire, bomba para llantas > bomba inflar, bomba manual, inflador
engrasadora, grasera > inyectora grasa, grasera
aflojatodo, wd40, wd 40, afloja todo > aflojatodo, lubricante multiusos, aceite multiusos
caja de herramientas, cajon de herramientas > caja herramienta
pico, piocha, picota > zapapico, talacho, pico
talacho, talache > talachopico, talachohacha, zapapico
azada > azadon
cavahoyos, poceadora, cava hoyos > cavador
arana para jardin, escoba de jardin, barrehojas > escoba jardin, escoba metalica, rastrillo
desbrozadora = desmalezadora = orilladora
guiro, weedeater, desyerbadora, bordeadora > desbrozadora, desmalezadora
cortacesped, cortadora de pasto, maquina para pasto > podadora
sierra de cadena > motosierra
tijera de podar, tijera de jardin, tijera de jardinero > tijera poda, tijera podar, tijera ramas
fumigador = fumigadora
aspersora, bomba de fumigar, mochila de fumigar, mochila aspersora > fumigador
rociador > atomizador, aspersor, fumigador
rehilete, regador > aspersor
manguera de agua, manguera de jardin, manguera de riego > manguera armada, manguera reforzada, manguera jardin
pistola de agua, pistola para manguera > pistola riego
cesped = pasto
fertilizante = abono
ratonera > trampa raton
lentes = gafas = anteojos
gogles, googles, monogafas > goggles, lentes seguridad
cubrebocas, tapabocas > mascarilla, respirador
mascarilla > mascarilla, respirador
tapones para oidos, tapones de oido > tapones auditivos
guantes de piel, guantes de cuero > guantes piel, guantes carnaza
botas de hule, botas de agua > botas pvc, botas hule, botas jardineras
zapatos de seguridad, botas de casquillo, botas de seguridad, calzado de seguridad > bota casquillo, bota industrial, botas seguridad, tenis casquillo
mandil = delantal
peto > mandil, peto
chaleco reflejante > chaleco seguridad, chaleco visibilidad
linea de vida > cable vida, linea vida, cable seguridad
capa de lluvia, manga de lluvia > impermeable, poncho, gabardina
cinta de precaucion, cinta de peligro > cinta delimitadora, banda precaucion, cinta barricada
extintor = extinguidor
pesa, balanza > bascula
`;
