/** Materials, fasteners, locks, paint, adhesives and cleaning. */
export const building = `
tornillo > tornillo, pija
pija > pija, tornillo
tornillo para madera, tirafondo, chilillo > pija madera, pija multiusos, pija
tornillo para tablaroca, pija para tablaroca > pija tablaroca, pija tabla roca, pija panel, pija yeso, pija multiusos
tornillo autoperforante, pija autoperforante, autotaladrante, autorroscante, pija autotaladrante > pija punta broca, pija autoperforante, pija lamina
tornillo hexagonal, perno > tornillo hexagonal, tornillo maquina, tornillo grado
rondana > rondana plana, arandela plana, rondana, arandela
arandela > arandela plana, rondana plana, arandela, rondana
tuerca > tuerca hexagonal, tuerca
clavo > clavo estandar, clavo
cemento > cemento gris, cemento portland, cemento
guasa, huasa, roldana > arandela, rondana
tuerca mariposa > tuerca mariposa, mariposa
esparrago, varilla sin fin > varilla roscada
taquete > taquete plastico, taquete
tarugo, chazo, ramplug, taco > taquete
ancla de expansion, taquete expansivo > taquete expansivo, taquete expansion, taquete arpon
armella, cancamo, hembrilla > armella
clavo para cemento, clavo de acero, clavo para pared > clavo concreto
clavo para madera > clavo estandar, clavo cabeza
puntilla, clavo sin cabeza > clavo alfilerillo, clavo sin cabeza
remache pop > remache
perro para cable, perros > nudo cable, abrazadera cable
mosqueton > bandola, mosqueton
cuerda = soga
mecate, lazo, reata, riata > cuerda, soga, piola, rafia
chapa > cerradura, cerrojo
chapa de bola, chapa de perilla, cerradura de bola > cerradura pomo, cerradura esfera, cerradura perilla
picaporte, pestillo, aldaba > pasador, portacandado, aldaba
gozne, pernio > bisagra
jaladera, tirador, agarradera > jaladera, perilla
manija = manilla
riel para cajon > corredera
escuadra para repisa, soporte para repisa, mensula > mensula
brazo para puerta, brazo hidraulico > cierrapuertas, cierra puertas
ojo magico > mirilla
llantita, ruedita, garrucha para mueble > rodaja, rueda
rueda = llanta
tablaroca = panel de yeso = tabla roca
durock > panel cemento, tablacemento
redimix, pasta para tablaroca > compuesto juntas, compuesto multiusos
perfacinta > cinta juntas, cinta papel, cinta malla
cemento gris > cemento gris, cemento portland
calhidra, calidra > cal hidratada, cal
pegazulejo, pega azulejo, pegapiso, pega piso, crest, pegamento para piso, pegamento para azulejo > pegazulejo, adhesivo piso, adhesivo azulejo, adhesivo ceramico, pegapiso
junteador, emboquillador, lechada > boquilla, junteador
block = bloque
ladrillo = tabique
blok, tabicon > block
azulejo = loseta
vitropiso > piso ceramico, loseta
separadores de piso, crucetas > separador, cruceta
varilla de construccion > varilla corrugada
armex > castillo electrosoldado, castillo, armex
electromalla, mallalac > malla electrosoldada
alambre quemado, alambre de amarre, alambre para amarrar > alambre recocido
malla borreguera > malla ganadera
tela de gallinero, malla de gallinero, malla pollera, tela pollera > malla hexagonal, malla gallinero
mosquitero, tela mosquitera > malla mosquitera, tela mosquitero
cerca, cerco > malla ciclonica
criba, harnero, cernidor > malla criba, criba, malla cuadrada
media sombra > malla sombra
triplay, contrachapado > triplay
unicel > poliestireno
hule negro, plastico negro > polietileno negro, plastico negro, pelicula negra
carpa > toldo, lona
impermeabilizante, imper, fester > impermeabilizante
chapopote > asfalto, impermeabilizante asfaltico
pintura de agua, pintura para pared, vinilica, pintura de casa > pintura vinilica, pintura acrilica
pintura de aceite > esmalte
spray, espray, aerosol, pintura en spray, pintura de lata > pintura aerosol, aerosol
primer, praimer, anticorrosivo > primario, primer
thinner, tiner, thiner, adelgazante, solvente > thinner, adelgazante, solvente, aguarras
resanador = masilla = plaste
rodillo para pintar, rodillo de pintura > rodillo
pincel > pincel, brocha
bandeja de pintura > charola
charola > charola pintura, charola pintar, charola rodillo, charola
masking, maskin, masquin, masking tape, cinta de pintor, cinta de papel, cinta de enmascarar > masking, cinta masking, cinta enmascarar
cinta canela, diurex, cinta transparente, cinta para cajas > cinta canela, cinta empaque, cinta transparente
cinta gris, cinta plateada, cinta americana > cinta ducto
playo, emplaye, vitafilm, pelicula stretch > pelicula estirable, plastico emplayar, pelicula emplayar, plastiprotector
silicon, silicona > silicon, silicona, sellador silicon
pegamento = adhesivo
resistol, cola blanca, pegamento para madera > pegamento blanco, adhesivo blanco, pegamento
resistol 5000, pegamento amarillo > pegamento contacto, adhesivo contacto, cemento contacto
kola loka, kolaloka, cola loca, super glue, pegamento instantaneo > pegamento instantaneo, adhesivo instantaneo, cianoacrilato
plastiloka, plastiacero > plastilina epoxica, epoxico
sikaflex > sellador poliuretano
espuma expansiva, espuma de poliuretano > espuma expansiva, espuma poliuretano, espuma expandible
loctite, trabador de roscas > fijador roscas, fijador
trapeador, mechudo, mopa, fregona > trapeador, mop
balde, tina > cubeta
galon > 1 gal, 4 l, 3.785 l, 3.78 l
trapo > franela, jerga, estopa, toalla microfibra
basurero, cesto, bote de basura > bote basura, cesto
anaquel, estanteria, rack > estante, anaquel
garrafa, bidon, galon para gasolina > bidon, garrafa, tanque gasolina
tirante con matraca, banda de amarre, cincho de carga > sujetador matraca, sujetador
pulpo, liga con ganchos > tensor elastico, cuerda elastica
fierro = hierro = acero
hule = goma = caucho
bronce > laton
cafe = marron
plateado > plata, cromo
dorado > oro, laton
cromado = cromo
satinado = satin
inalambrico > inalambrico, bateria
`;
