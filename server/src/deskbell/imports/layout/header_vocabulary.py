"""Header words, in English and Spanish, and the commonest in French, Portuguese and German."""

from deskbell.imports.cells.contacts import LANDLINE_WORDS, MOBILE_WORDS
from deskbell.imports.cells.text import build_word_set
from deskbell.imports.cells.vocabulary import TEACHER_WORDS

PLURAL_STUDENT_WORDS = build_word_set("""
    students children kids pupils learners participants attendees siblings names alumnos alumnas
    estudiantes ninos hijos participantes eleves enfants alunos kinder
""")
STUDENT_WORDS = (PLURAL_STUDENT_WORDS - {"names"}) | build_word_set("""
    student stu child childs kid kiddo pupil learner participant attendee camper scholar tutee
    enrollee sibling son daughter dancer swimmer player athlete alumno alumna alumnado estudiante
    nino nina hijo hija menor participante eleve enfant aluno aluna crianca schuler schulerin kind
    studente alunno allievo dependent dependant minor
""")
MOTHER_WORDS = build_word_set("mother mothers mom moms mum mums madre mama mere mae mutter")
FATHER_WORDS = build_word_set("father fathers dad dads padre papa pere pai vater")
GUARDIAN_WORDS = (
    MOTHER_WORDS
    | FATHER_WORDS
    | build_word_set("""
        parent parents guardian guardians caregiver carer grownup grown adult payer responsible
        padres apoderado apoderada acudiente encargado encargada representante responsable adulto
        progenitor responsavel eltern elternteil erziehungsberechtigte erziehungsberechtigter
        genitore
    """)
)
# These mean the guardian only in a header that names nobody else.
WEAK_GUARDIAN_WORDS = build_word_set("""
    contact your you family families household account contacto familia familias familiar su tu
    usted inscribe completing filling
""")
SPANISH_GUARDIAN_WORDS = build_word_set("tutor tutora tutores")
PLACE_WORDS = build_word_set("""
    office desk reception fax school center centre site branch location room campus studio
    oficina recepcion escuela colegio centro sede aula sala salon academia
""")
# These are also last names or ordinary words, so they mark staff only in a header.
STAFF_HEADER_WORDS = build_word_set("""
    led taught leader trainer aide supervisor advisor worker asesor asesora entrenador atiende
    orientador orientadora
""")
PICKUP_WORDS = build_word_set("pick picks pickup pickups collect collects recoge recoger")
OTHER_PERSON_WORDS = build_word_set("who else other person people anyone allowed quien persona")
NUMBER_BY_WORD = {
    word: number
    for number, words in enumerate(
        (
            "1 one primary main principal primer primero",
            "2 two second secondary other alt alternate alternative additional backup segundo otro"
            " secundario alternativo adicional",
            "3 three third tercer tercero",
            "4 four fourth",
        ),
        start=1,
    )
    for word in words.split()
}
SPANISH_WORDS = build_word_set("""
    alumno alumna alumnos estudiante estudiantes nombre nombres apellido apellidos telefono celular
    movil correo dia dias hora horario madre padre nino nina hijo hija materia grado fecha del
    contacto
""")

IGNORED_WORDS = build_word_set("""
    birth birthday birthdate dob born age gender sex address street city zip postal fee fees tuition
    price rate cost amount balance paid payment invoice due total timestamp submitted created
    updated modified joined since signed signature consent agree permission
    nickname middle username employer occupation language shirt hear remaining completion nacimiento
    edad sexo genero direccion domicilio ciudad cuota precio pago importe mensualidad marca
    firma apodo naissance nascimento geburtsdatum
""")
# Columns about times at which the student does not regularly attend.
IRREGULAR_WORDS = build_word_set("""
    makeup make unavailable absent absences call previous old former not cannot conflicts
    trial assessment evaluation interview reminder recuperacion anterior prueba
""")
RECURRENCE_WORDS = build_word_set("recurs recurrence recurring repeat repeats frequency frecuencia")
RANK_WORDS = build_word_set("choice preference option alternate alternative backup opcion")
PREFERENCE_WORDS = RANK_WORDS | build_word_set(
    "preferred requested available availability preferido disponibilidad"
)
WITHDRAWAL_WORDS = build_word_set(
    "drop dropped withdrawal withdrawn cancel canceled cancelled cancellation baja cancelacion"
)
FAMILY_RELATION_WORDS = (
    GUARDIAN_WORDS
    | SPANISH_GUARDIAN_WORDS
    | frozenset(NUMBER_BY_WORD) - {"other", "otro"}
    | build_word_set("""
        stepmother stepfather stepmom stepdad stepparent grandmother grandfather grandparent
        grandparents grandma grandpa aunt uncle sister brother son daughter child self foster family
        mommy mummy daddy nana nan gran granny granddad grandad auntie cousin relative mami papi
        madrastra padrastro abuela abuelo tia tio hermana hermano hija hijo familiar
    """)
)
RELATION_WORDS = build_word_set("relationship relation parentesco relacion")
EMAIL_WORDS = build_word_set("email emails mail correo courriel")
PHONE_WORDS = MOBILE_WORDS | build_word_set("""
    phone phones telephone tel ph phn telefono telefonos tlf tfno telf fono telefone telefon
    telefonnummer handynummer
""")
ID_WORDS = build_word_set("id code number no num ref codigo numero matricula expediente")
NAME_WORDS = build_word_set(
    "name names fullname who client customer member invitee nombre nombres llama cliente nom nome"
)
FIRST_NAME_WORDS = build_word_set("first firstname fname given forename pila prenom vorname")
LAST_NAME_WORDS = build_word_set(
    "last lastname lname surname apellido apellidos sobrenome nachname familienname cognome"
)
GRADE_WORDS = build_word_set("grade gr grd year yr grado curso ano klasse serie")
STATUS_WORDS = build_word_set("""
    status active inactive enrolled withdrawn canceled cancelled dropped archived role estado
    estatus activo activa situacion baja rol cargo statut position puesto
""")
NOTES_WORDS = build_word_set("""
    note notes comment comments remarks memo anything allergy allergies medical nota notas
    comentario comentarios observaciones observacion alergias remarques observacoes bemerkungen
""")
DURATION_WORDS = build_word_set(
    "duration dur length long minutes mins min duracion minutos duree duracao dauer"
)
END_WORDS = build_word_set(
    "end ends ending finish finishes until till out dismissal departure fin final hasta salida"
    " termina termino fim ende bis fine"
)
START_WORDS = build_word_set(
    "start starts starting begin begins arrival arrive arrives dropoff inicio desde entrada"
    " comienzo empieza debut beginn von inizio"
)
TIME_WORDS = build_word_set(
    "time times timeslot hour hours hrs hora horas heure uhrzeit zeit ora orario"
)
WEEKDAY_WORDS = build_word_set(
    "day days weekday weekdays dow dia dias jour jours tag tage wochentag giorno"
)
DATE_WORDS = build_word_set("date dates fecha data datum")
SUBJECT_HEADER_WORDS = build_word_set("""
    subject subjects program programs programme course courses class classes service activity topic
    instrument materia materias asignatura asignaturas clase programa actividad taller servicio
    matiere cours disciplina fach kurs
""")
SCHEDULE_WORDS = build_word_set("""
    schedule session sessions slot slots lesson lessons appointment appt booking when attends
    horario horarios sesion sesiones turno cita cuando horaire creneau termin franja bloque
""")
# A header of only these words names a person, and not something about that person.
PERSON_LABEL_WORDS = (
    STUDENT_WORDS
    | GUARDIAN_WORDS
    | WEAK_GUARDIAN_WORDS
    | SPANISH_GUARDIAN_WORDS
    | FIRST_NAME_WORDS
    | LAST_NAME_WORDS
    | frozenset(NUMBER_BY_WORD)
    | build_word_set("or and o y a b in de del la el st nd rd up legal holder party")
    | build_word_set("full completo paterno materno et e do du l of the")
)
# A phone or email header with any other word, such as "Host phone", may be a stranger's.
CONTACT_LABEL_WORDS = (
    PHONE_WORDS
    | EMAIL_WORDS
    | ID_WORDS
    | LANDLINE_WORDS
    | NAME_WORDS
    | PERSON_LABEL_WORDS
    | build_word_set(
        "best current preferred billing info details address e electronico direccion day eve to for"
    )
)
CAPTION_WORDS = WEEKDAY_WORDS | TIME_WORDS | SUBJECT_HEADER_WORDS | PLACE_WORDS | TEACHER_WORDS
